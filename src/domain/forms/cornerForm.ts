import { otherPositions, type Position } from '../corners';
import { readForm, type FieldReader, type FormResult } from '../form';
import { readingText } from '../labels';
import { limits } from '../limits';
import { readingField, type ReadingField } from '../readingField';
import { readValue, type Units } from '../readings';
import { cornerAt, readingOf, type Corner } from '../records/corner';
import type { CornerForm, OtherWheelForm } from '../records/draftForm';
import { Refusal } from '../refusal';
import { readLine, readLines, readVerbatim } from '../text';

export const cornerFormOf = (corner: Corner | undefined, units: Units): CornerForm => ({
  action: corner?.action ?? null,
  tread: readingField(readingOf(corner, 'tread'), units.tread),
  pressure: readingField(readingOf(corner, 'pressure'), units.pressure),
  torque: readingField(readingOf(corner, 'torque'), units.torque),
  dotCode: corner?.dotCode ?? '',
  note: corner?.note ?? '',
  fittedMake: corner?.fittedMake ?? '',
  fittedSize: corner?.fittedSize ?? '',
  rotatedFrom: corner?.rotatedFrom ?? null,
  others: {},
  shareDotCode: false,
});

/** Whether two forms differ by no more than the units they are shown in. */
export function saysTheSame(a: CornerForm, b: CornerForm): boolean {
  const typed = ({ text, unit }: ReadingField): string => text && text + unit;
  const substance = (form: CornerForm): string =>
    JSON.stringify({
      ...form,
      tread: typed(form.tread),
      pressure: typed(form.pressure),
      torque: typed(form.torque),
    });
  return substance(a) === substance({ ...a, ...b });
}

/** Ticks exactly these wheels, keeping what was typed for those that were ticked already. */
export function tickWheels(form: CornerForm, ticked: Position[]): CornerForm['others'] {
  const blank: OtherWheelForm = {
    tread: readingField<'tread'>(null, form.tread.shownIn),
    dotCode: '',
  };
  return Object.fromEntries(ticked.map((position) => [position, form.others[position] ?? blank]));
}

type CornerKey = Pick<Corner, 'jobId' | 'position'>;

const valueOf = (field: FieldReader, name: string, { text, unit }: ReadingField): string | null =>
  field(name, () => readValue(text, unit), null);

function readOwnCorner(field: FieldReader, form: CornerForm, key: CornerKey): Corner {
  const chosenAction = (): Corner['action'] => {
    if (!form.action) throw new Refusal('chooseAction');
    return form.action;
  };
  const fitted = (name: 'fittedMake' | 'fittedSize'): string | null =>
    form.action === 'replaced' ? field(name, () => readLine(form[name], limits.name), null) : null;
  return {
    ...key,
    action: field('action', chosenAction, 'inspected'),
    treadValue: valueOf(field, 'tread', form.tread),
    treadUnit: form.tread.unit,
    pressureValue: valueOf(field, 'pressure', form.pressure),
    pressureUnit: form.pressure.unit,
    torqueValue: valueOf(field, 'torque', form.torque),
    torqueUnit: form.torque.unit,
    dotCode: field('dotCode', () => readVerbatim(form.dotCode, limits.dotCode), null),
    fittedMake: fitted('fittedMake'),
    fittedSize: fitted('fittedSize'),
    note: field('note', () => readLines(form.note, limits.note), null),
    rotatedFrom: form.action === 'rotated' ? form.rotatedFrom : null,
  };
}

function requireOwnSource({ position, rotatedFrom }: Corner, recorded: Corner[]): void {
  const taken = recorded.some(
    (other) => other.position !== position && other.rotatedFrom === rotatedFrom,
  );
  if (rotatedFrom && taken) throw new Refusal('sourceTaken');
}

/**
 * The corner, followed by each ticked wheel with the same work laid over what it had. A field
 * left blank erases nothing on a ticked wheel.
 */
export const readCornerForm = (
  form: CornerForm,
  key: CornerKey,
  recorded: Corner[],
): FormResult<Corner[]> =>
  readForm((field) => {
    const own = readOwnCorner(field, form, key);
    field('rotatedFrom', () => requireOwnSource(own, recorded), undefined);
    const others = otherPositions(key.position).flatMap((position): Corner[] => {
      const typed = form.others[position];
      if (!typed) return [];
      const before = cornerAt(recorded, position);
      // "Replaced" turns the DOT code and make into the new tire's, so they do not carry across it.
      const sameTire =
        (before?.action === 'replaced') === (own.action === 'replaced') ? before : undefined;
      const tread = valueOf(field, `${position}.tread`, typed.tread);
      const dotCode = field(
        `${position}.dotCode`,
        () => readVerbatim(typed.dotCode, limits.dotCode),
        null,
      );
      const treadBefore = tread === null ? readingOf(before, 'tread') : null;
      const pressure = readingOf(own, 'pressure') ?? readingOf(before, 'pressure');
      const torque = readingOf(own, 'torque') ?? readingOf(before, 'torque');
      return [
        {
          ...own,
          position,
          treadValue: treadBefore?.value ?? tread,
          treadUnit: treadBefore?.unit ?? typed.tread.unit,
          pressureValue: pressure?.value ?? null,
          pressureUnit: pressure?.unit ?? own.pressureUnit,
          torqueValue: torque?.value ?? null,
          torqueUnit: torque?.unit ?? own.torqueUnit,
          dotCode: dotCode ?? (form.shareDotCode ? own.dotCode : null) ?? sameTire?.dotCode ?? null,
          fittedMake: own.fittedMake ?? sameTire?.fittedMake ?? null,
          fittedSize: own.fittedSize ?? sameTire?.fittedSize ?? null,
          note: before?.note ?? null,
          rotatedFrom: own.action === 'rotated' ? (before?.rotatedFrom ?? null) : null,
        },
      ];
    });
    return [own, ...others];
  });

const sharedFields = {
  action: (corner: Corner): string => corner.action,
  tread: (corner: Corner): string | null => readingText(corner, 'tread'),
  pressure: (corner: Corner): string | null => readingText(corner, 'pressure'),
  torque: (corner: Corner): string | null => readingText(corner, 'torque'),
  dotCode: (corner: Corner): string | null => corner.dotCode,
  fittedMake: (corner: Corner): string | null => corner.fittedMake,
  fittedSize: (corner: Corner): string | null => corner.fittedSize,
};
export type SharedField = keyof typeof sharedFields;

/** What was recorded on a wheel, and would be lost by saving `after` to it. */
export const overwrittenFields = (before: Corner | undefined, after: Corner): SharedField[] =>
  (Object.keys(sharedFields) as SharedField[]).filter((name) => {
    const was = before && sharedFields[name](before);
    return was && was !== sharedFields[name](after);
  });
