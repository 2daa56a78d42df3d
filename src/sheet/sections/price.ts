import { lineAmount } from '../../domain/breakdown';
import { formatMoney } from '../../domain/money';
import type { FinishedJob } from '../../domain/records/job';
import { lineDescription, taxRows } from '../../i18n/priceRows';
import { columns, gap, headed, stack, type Block } from '../blocks';
import { heading, rule, text, type Pen } from '../pen';
import { ink, type, type TextStyle } from '../style';

const numberWidth = 72;

/** The lines of a breakdown. None for a job with one price. */
export function priceLines(pen: Pen, { breakdown, currency }: FinishedJob): Block[] {
  if (!breakdown) return [];
  const { t } = pen;
  const descriptionWidth = pen.width - 3 * numberWidth;
  const numbers = (cells: string[], style: TextStyle): [number, Block[]][] =>
    cells.map((cell, index) => [
      descriptionWidth + index * numberWidth,
      text(pen, cell, { ...style, align: 'right' }, numberWidth),
    ]);

  const titles = [t('price.quantity'), t('price.unitPrice'), t('price.amount')];
  const lines = breakdown.lines.map((line) => {
    const cells = [
      line.quantity,
      formatMoney(line.unitPrice, currency),
      formatMoney(lineAmount(line), currency),
    ];
    const description = text(pen, lineDescription(t, line, breakdown), type.body, descriptionWidth);
    return stack([
      gap(1),
      columns([0, description], ...numbers(cells, type.body)),
      gap(1),
      rule(pen),
    ]);
  });
  return headed(
    [
      columns([0, heading(pen, t('price.price'))], ...numbers(titles, type.label)),
      rule(pen, pen.width, 0.6, ink.black),
    ],
    lines,
  );
}

export function totals(
  pen: Pen,
  { breakdown, price, currency }: FinishedJob,
  width: number,
): Block[] {
  // "Total 0.00" on a job that was given no price would say that nothing is due.
  if (price === 0 && !breakdown) return [];
  const row = (label: string, amount: number, style: TextStyle, inset: number): Block =>
    columns(
      [inset, text(pen, label, style, width - numberWidth)],
      [0, text(pen, formatMoney(amount, currency), { ...style, align: 'right' }, width - inset)],
    );
  const total = row(pen.t('price.total'), price, { ...type.figure, leading: 26 }, 8);
  return [
    ...taxRows(pen.t, breakdown).map(({ label, amount }) => row(label, amount, type.body, 0)),
    gap(3),
    {
      height: total.height,
      draw(x, y) {
        pen.doc.roundedRect(x, y, width, total.height, 4).fill(ink.accent);
        total.draw(x, y);
      },
    },
  ];
}
