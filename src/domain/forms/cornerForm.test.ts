import { corner } from '../../../test/builders';
import { showIn } from '../readingField';
import { usualUnits } from '../readings';
import {
  cornerFormOf,
  overwrittenFields,
  readCornerForm,
  saysTheSame,
  tickWheels,
} from './cornerForm';

const filled = cornerFormOf(
  corner({ dotCode: 'DOT 1', fittedMake: 'Avon', note: 'Kerbed' }),
  usualUnits.UK,
);
const allFour = { ...filled, others: tickWheels(filled, ['FR', 'RL', 'RR']) };
const read = (form, recorded = []) => readCornerForm(form, { position: 'FL' }, recorded);

test('a DOT code is kept to the letter, and refused at 21 characters', () => {
  expect(read({ ...filled, dotCode: ' dot  4b9x ' }).value[0].dotCode).toBe(' dot  4b9x ');
  expect(read({ ...filled, dotCode: 'x'.repeat(20) }).problems).toEqual({});
  expect(read({ ...filled, dotCode: 'x'.repeat(21) }).problems).toEqual({
    dotCode: { code: 'tooLong', values: { max: '20' } },
  });
});

test('ticked wheels get the action, fitted tire, pressure and torque, and no tread, DOT code or note', () => {
  expect(read(allFour).value.slice(1)).toEqual(
    ['FR', 'RL', 'RR'].map((position) =>
      corner({ position, treadValue: null, fittedMake: 'Avon' }),
    ),
  );
});

test('the DOT code is copied on request, and a wheel’s own wins', () => {
  const others = {
    ...allFour.others,
    RL: { tread: { text: '2/32', unit: '32nds', shownIn: 'mm' }, dotCode: 'DOT 2' },
  };
  const corners = read({ ...allFour, others, shareDotCode: true }).value;
  expect(corners.map(({ dotCode }) => dotCode)).toEqual(['DOT 1', 'DOT 1', 'DOT 2', 'DOT 1']);
  expect(corners[2]).toMatchObject({ treadValue: '2', treadUnit: '32nds' });
});

test('a ticked wheel keeps its tread and note, and what it loses is named', () => {
  const before = corner({
    position: 'FR',
    action: 'inspected',
    treadValue: '2.2',
    pressureValue: '30',
    torqueValue: null,
    dotCode: 'OLD',
    note: 'Nail',
  });
  const after = read(allFour, [before]).value[1];
  expect(after).toMatchObject({ treadValue: '2.2', note: 'Nail', dotCode: null });
  expect(overwrittenFields(before, after)).toEqual(['action', 'pressure', 'dotCode']);
});

test('a blank field erases nothing on a ticked wheel', () => {
  const before = corner({ position: 'FR', torqueValue: '90', torqueUnit: 'lbft' });
  const after = read({ ...allFour, torque: { ...filled.torque, text: '' } }, [before]).value[1];
  expect(after).toMatchObject({ torqueValue: '90', torqueUnit: 'lbft' });
  expect(overwrittenFields(before, after)).toEqual([]);
});

test('showing a reading in another unit is not a change', () => {
  expect(saysTheSame(filled, { ...filled, pressure: showIn(filled.pressure, 'bar') })).toBe(true);
  expect(
    saysTheSame(filled, { ...filled, pressure: { text: '32', unit: 'bar', shownIn: 'bar' } }),
  ).toBe(false);
});

test('one tire cannot have been rotated on to two wheels', () => {
  const rotated = { ...filled, action: 'rotated', rotatedFrom: 'RR' };
  expect(read(rotated, [corner({ rotatedFrom: 'RR' })]).problems).toEqual({});
  expect(read(rotated, [corner({ position: 'FR', rotatedFrom: 'RR' })]).problems).toEqual({
    rotatedFrom: { code: 'sourceTaken' },
  });
});
