import { utf8fromString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { totalsOf } from '../domain/breakdown';
import { localDay } from '../domain/dates';
import { makeAndModel } from '../domain/labels';
import { moneyDigits } from '../domain/money';
import type { LedgerEntry } from '../domain/takings';
import type { Words } from '../i18n/words';

const month = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';

/** What a spreadsheet would run as a formula, or turn into another number, a date or a truth value. */
const reinterpreted = [
  /^\s*[=+\-@＝＋－＠]/,
  /^(0\d+|\d{12,}|\d+(\.\d+)?e[+-]?\d+)$/i,
  /^\d+([-/.:,]\d+)+$/,
  new RegExp(`^(\\d{1,2}[ -]?${month}|${month}[ -]?\\d{1,4})$`, 'i'),
  /^(true|false)$/i,
];

/** A leading apostrophe is how a spreadsheet is told that a cell is text. */
const asText = (text: string | null | undefined): string =>
  text && reinterpreted.some((pattern) => pattern.test(text)) ? `'${text}` : (text ?? '');

const jobColumns = [
  'date',
  'sheet',
  'customer',
  'plate',
  'vehicle',
  'orderReference',
  'currency',
  'net',
  'taxName',
  'taxRate',
  'tax',
  'total',
  'replaces',
] as const;
const paymentColumns = ['paid', 'owed'] as const;
type Column = (typeof jobColumns | typeof paymentColumns)[number];

function cellsOf({
  frozen,
  breakdown,
  ...job
}: LedgerEntry): Record<Column, string | number | null> {
  // One price says nothing about tax, and a job from before payments were switched on says nothing
  // about them. Those cells stay empty, where a zero would be a claim.
  const totals = breakdown && totalsOf(breakdown);
  const tracked = job.owed !== null || job.paid > 0;
  return {
    date: localDay(job.takingsAt),
    sheet: job.sheetNumber,
    customer: asText(frozen.customer.name),
    plate: asText(frozen.vehicle.plate),
    vehicle: asText(makeAndModel(frozen.vehicle)),
    orderReference: asText(job.orderReference),
    currency: job.currency,
    net: totals && moneyDigits(totals.net),
    taxName: asText(breakdown?.tax?.name),
    taxRate: breakdown?.tax?.rate ?? null,
    tax: totals && moneyDigits(totals.tax),
    total: moneyDigits(job.price),
    replaces: frozen.replacesSheet,
    paid: tracked ? moneyDigits(job.paid) : null,
    owed: tracked ? moneyDigits(job.price - job.paid) : null,
  };
}

/** One row a job. The byte-order mark is what makes Excel read accents as UTF-8. */
export function takingsCsv(t: Words, entries: LedgerEntry[], withPayments: boolean): Uint8Array {
  const columns = [...jobColumns, ...(withPayments ? paymentColumns : [])];
  const rows = entries.map(cellsOf).map((cells) => columns.map((column) => cells[column]));
  // Quoted also where a spreadsheet set to split at semicolons would start a new cell.
  const quotes = (cell: unknown): boolean => String(cell).includes(';');
  const csv = Papa.unparse([columns.map((column) => t(`csv.${column}`)), ...rows], { quotes });
  return utf8fromString(`\ufeff${csv}\r\n`);
}
