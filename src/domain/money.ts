import Big from 'big.js';
import { groupThousands, readDecimal, type Decimal } from './decimal';
import { limits } from './limits';
import { Refusal } from './refusal';
import { currencies, type Currency } from './region';

export const currencySymbols: Record<Currency, string> = { GBP: '£', USD: '$' };

const typedCurrency: Record<Currency, RegExp> = {
  GBP: /^(£|gbp)|(£|gbp)$/i,
  USD: /^(usd|(us)?\$)|(\$|usd)$/i,
};

/** Minor units as a plain number, such as "1250.00". */
export const moneyDigits = (amount: number): Decimal => Big(amount).div(100).toFixed(2);

export const formatMoney = (amount: number, currency: Currency): string =>
  currencySymbols[currency] + groupThousands(moneyDigits(amount));

/** Side by side, since pounds and dollars are never added. */
export const formatTotals = (totals: { amount: number; currency: Currency }[]): string =>
  totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');

export function withinPriceLimit(amount: number, currency: Currency): number {
  if (amount > limits.price) {
    throw new Refusal('priceTooHigh', { max: formatMoney(limits.price, currency) });
  }
  return amount;
}

/** Reads an amount into minor units, or null if blank. */
export function readMoney(typed: string, currency: Currency): number | null {
  const text = typed.normalize('NFKC').trim().replace(typedCurrency[currency], '');
  if (
    text.includes('€') ||
    currencies.some((it) => it !== currency && typedCurrency[it].test(text))
  ) {
    throw new Refusal('otherCurrency', { symbol: currencySymbols[currency] });
  }
  const value = readDecimal(text, 2);
  if (value === null) return null;
  const [whole, fraction = ''] = value.split('.');
  return withinPriceLimit(Number(whole + fraction.padEnd(2, '0')), currency);
}

export const sum = (amounts: number[]): number => amounts.reduce((a, b) => a + b, 0);
