import { decimal, divide, type Decimal, type Numeric } from '../decimal';
import type { UnitPrice } from '../unitPrice';

/** Keeps a number and its unit on one line. */
const NO_BREAK = '\u00a0';

const grouped = (digits: string) =>
  digits.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ',')).replace('-', '−');

/** Every digit: 1,234.56789. */
export const formatExact = (value: Numeric): string => grouped(decimal(value).toFixed());

/** Two decimals and no currency: 1,234.50. */
export const formatAmount = (value: Numeric): string => grouped(decimal(value).round(2).toFixed(2));

const withUnit = (number: string, unit: string): string =>
  `${number}${NO_BREAK}${unit.replace(/ /g, NO_BREAK)}`;

/** English plurals that a unit is known to end in. Any other unit stays as the user wrote it. */
const PLURAL =
  /\b(?:(pc|piece|roll|sheet|bag|tube|tile|board|plank|panel|brick|block|screw|length|tin|can|unit|lit(?:re|er)|met(?:re|er)|yard|gallon|quart|pound|lb|gram|kilo|tonne)s|(box|inch)es)$/i;

const singular = (unit: string) => unit.replace(PLURAL, '$1$2').replace(/\b(f)eet$/i, '$1oot');

/** per kg, per piece. */
export const perUnit = (unit: string): string => `per ${singular(unit).replace(/^pc$/i, 'piece')}`;

/** The unit in the singular where the number is 1. */
export const inUnit = (number: string, unit: string): string =>
  withUnit(number, number === '1' ? singular(unit) : unit).trim();

/** Up to four decimals. What is not zero never shows as zero. */
export function formatQuantity(value: Numeric, unit: string): string {
  const rounded = decimal(value).round(4);
  return inUnit(rounded.eq(0) && !rounded.eq(value) ? 'under 0.0001' : formatExact(rounded), unit);
}

export const plural = (count: number, noun: string): string => (count === 1 ? noun : `${noun}s`);

/** 1 pack, 1,200 packs. */
export const formatCount = (count: number, noun: string): string =>
  withUnit(formatExact(count), plural(count, noun));

/** 36 kB, 12.4 MB. */
export const formatBytes = (bytes: number): string =>
  bytes < 1e6
    ? withUnit(formatExact(divide(bytes, 1e3, 0, 'up')), 'kB')
    : withUnit(formatExact(divide(bytes, 1e6, 1, 'nearest')), 'MB');

const symbols = new Map<string, string>();

/** €, $, CA$, or the code itself where English has no sign for the currency. */
export function currencySymbol(currency: string): string {
  const symbol =
    symbols.get(currency) ??
    new Intl.NumberFormat('en-US', { style: 'currency', currency })
      .format(0)
      .replace(/[\d.\s]/g, '');
  symbols.set(currency, symbol);
  return symbol;
}

/** The size of an amount. Its direction is said in words: over, under, left. */
export function formatMoney(value: Numeric, currency: string): string {
  const symbol = currencySymbol(currency);
  return symbol + (/[A-Z]$/i.test(symbol) ? NO_BREAK : '') + formatAmount(decimal(value).abs());
}

/** Only a free pack shows as zero. */
export const formatUnitPrice = (price: UnitPrice, format: (amount: Decimal) => string): string =>
  price.isUnderACent ? `under ${format(decimal(0.01))}` : format(price.amount);

/** per kg, per 100 pcs. */
export const formatPer = ({ basis }: UnitPrice, unit: string): string =>
  basis === 1 ? perUnit(unit) : `per ${withUnit(formatExact(basis), unit)}`;
