import { formatDate } from '../../domain/dates';
import { formatOdometer, formatSheetNumber, makeAndModel } from '../../domain/labels';
import type { FinishedJob } from '../../domain/records/job';
import { joinPresent } from '../../domain/text';
import { columns, gap, type Block } from '../blocks';
import { heading, rule, text, type Pen } from '../pen';
import { ink, type } from '../style';

export function title(pen: Pen, { sheetNumber, frozen, region }: FinishedJob): Block[] {
  const { t } = pen;
  const replaces =
    frozen.replacesSheet &&
    t('sheet.replaces', {
      number: formatSheetNumber(frozen.replacesSheet),
      date: formatDate(frozen.firstSignedOn ?? frozen.localDate, region, 'long'),
    });
  return [
    columns(
      [0, text(pen, t('sheet.title'), type.title)],
      [
        0,
        [
          ...text(pen, t('sheet.number', { number: formatSheetNumber(sheetNumber) }), {
            ...type.figure,
            align: 'right',
          }),
          ...text(pen, formatDate(frozen.localDate, region, 'long'), {
            ...type.body,
            align: 'right',
          }),
        ],
      ],
    ),
    ...text(pen, replaces || null, type.strong),
    gap(5),
    columns([0, [rule(pen, pen.width, 3, ink.black)]], [0, [rule(pen, 64, 3, ink.accent)]]),
  ];
}

/** `split` is where the vehicle's column starts. */
export function parties(
  pen: Pen,
  { frozen: { customer, vehicle }, odometer, orderReference }: FinishedJob,
  split: number,
): Block {
  const { t } = pen;
  const party = (
    label: string,
    name: string,
    details: (string | null)[],
    width: number,
  ): Block[] => [
    ...heading(pen, label),
    ...text(pen, name, type.name, width),
    ...details.flatMap((detail) => text(pen, detail, type.body, width)),
  ];
  const contact = joinPresent([customer.phone, customer.email], '  ·  ');
  const reference = orderReference && `${t('job.orderReference')}: ${orderReference}`;
  const mileage = odometer && `${t('job.odometer')} ${formatOdometer(odometer)}`;
  const car = joinPresent([makeAndModel(vehicle), mileage], '  ·  ');
  return columns(
    [0, party(t('sheet.customer'), customer.name, [contact, reference], split - 16)],
    [split, party(t('sheet.vehicle'), vehicle.plate, [car], pen.width - split)],
  );
}
