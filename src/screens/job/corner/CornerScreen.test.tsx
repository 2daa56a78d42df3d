import { screen } from '@testing-library/react-native';
import { corner } from '../../../../test/builders';
import { control, renderDraft, tap, typeIn } from '../../../../test/renderApp';

async function save() {
  await tap('Save');
  await control('Finish$');
}

describe('corner sheet', () => {
  test('opens empty, and stores what was typed with its units', async () => {
    const { rows } = await renderDraft({ corners: [corner({ position: 'RR' })] });
    await tap('NSF');
    const torque = await control('Torque');
    expect([torque.props.value, torque.props.placeholder]).toEqual(['', undefined]);

    await tap('Replaced');
    await typeIn('Tread of removed tyre', '1,9');
    await typeIn('Pressure set', '2.25 bar');
    await typeIn('DOT code', ' dot 4b9x');
    await save();
    expect((await rows('corner'))[1]).toMatchObject(
      corner({
        treadValue: '1.9',
        pressureValue: '2.25',
        pressureUnit: 'bar',
        torqueValue: null,
        dotCode: ' dot 4b9x',
      }),
    );
  });

  test('puts a message beside each bad field, keeps the text, and stores no corner', async () => {
    const { rows } = await renderDraft();
    await tap('NSF');
    await typeIn('Tread of tyre on vehicle', '21');
    await typeIn('DOT code', 'x'.repeat(21));
    await tap('Save');
    await screen.findByText('Choose what was done at this wheel.');
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter a value from 0 to 20 mm.',
      'Too long: the limit is 20 characters.',
      'Choose what was done at this wheel.',
    ]);
    expect(await control('Tread')).toHaveDisplayValue('21');
    expect(await rows('corner')).toEqual([]);
  });
});

describe('conversion display', () => {
  test('acceptance 3, unit display: 3/32 shows as 2.4 mm and back, and is stored as 3 in 32nds', async () => {
    const { rows } = await renderDraft({ usState: 'OH' });
    await tap('LF');
    await tap('Inspected');
    await typeIn('Tread', '3/32');
    await tap('mm');
    expect(await control('Tread')).toHaveDisplayValue('2.4');
    expect(screen.getByText('2.4 mm, entered as 3/32 in')).toBeOnTheScreen();
    expect(
      screen.getByText(
        '3/32 in — at or above the 2/32 in figure named for Ohio; single point measurement.',
      ),
    ).toBeOnTheScreen();
    await tap('32nds');
    expect(await control('Tread')).toHaveDisplayValue('3/32');
    await tap('mm');
    await save();
    expect(await rows('corner')).toMatchObject([{ treadValue: '3', treadUnit: '32nds' }]);
  });

  test('unit drift: 32 psi shown in bar is still 32 psi after the note is edited', async () => {
    const { rows } = await renderDraft({ corners: [corner()] });
    await tap('NSF');
    await tap('bar');
    expect(await control('Pressure set')).toHaveDisplayValue('2.2');
    await typeIn('Note$', 'New valve');
    await save();
    expect(await rows('corner')).toMatchObject([
      { pressureValue: '32', pressureUnit: 'psi', note: 'New valve' },
    ]);
  });
});
