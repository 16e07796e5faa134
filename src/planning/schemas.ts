import * as v from 'valibot';
import { isDay } from './days';
import { decimal } from './decimal';
import { PURCHASE_KINDS } from './ledger';
import { STATUSES } from './lifecycle';
import { MAX_LENGTH } from './limits';
import { faultIn, IN_HAND, MONEY, PACKS, QUANTITY, WASTE, type NumberRule } from './numberRules';
import { Refusal } from './Refusal';

/** Trimmed text. It is required when there is a message for leaving it blank. */
const text = (max: number, whenBlank?: string) =>
  v.pipe(
    v.string(),
    // SQLite on iOS would cut the text at a NUL.
    v.transform((value) => value.replaceAll('\0', '').trim()),
    v.check((value) => whenBlank === undefined || value !== '', whenBlank),
    v.check(
      (value) => value.length <= max || [...value.slice(0, 2 * max + 1)].length <= max,
      () => `Use at most ${max.toLocaleString('en-US')} characters`,
    ),
  );

function number(rule: NumberRule) {
  // JSON can spell a number too large for a double.
  const faultOf = (value: number) =>
    faultIn(decimal(Number.isFinite(value) ? value : Number.MAX_VALUE), rule);
  return v.pipe(
    v.number(),
    v.check(
      (value) => !faultOf(value),
      ({ input }) => faultOf(input) ?? '',
    ),
  );
}

const id = v.pipe(v.string(), v.regex(/^[^\0]+$/), v.maxLength(MAX_LENGTH.id));
const integer = v.pipe(v.number(), v.safeInteger());
const pixels = v.pipe(integer, v.minValue(1));

/** A zone can carry a time into a year of six digits, which schema 1 stored as it came. */
const ISO_INSTANT = /^(\d{4}|[+-]\d{6})-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const FIRST_INSTANT = Date.parse('0000-01-01T00:00:00.000Z');
const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** Always stored in UTC and with a year of four digits, so that instants sort as text. */
export const instant = v.pipe(
  v.string(),
  v.regex(ISO_INSTANT),
  v.transform((value) => (isDay(value.replace(/T.*/, '')) ? Date.parse(value) : NaN)),
  v.finite(),
  v.transform((time) =>
    new Date(Math.min(LAST_INSTANT, Math.max(FIRST_INSTANT, time))).toISOString(),
  ),
);

// Each `…Fields` is what the user enters. The record adds what the app keeps beside it.

export const projectFields = v.object({
  name: text(MAX_LENGTH.name, 'Enter a name for the project'),
  currencyCode: v.pipe(
    v.string(),
    v.trim(),
    v.toUpperCase(),
    v.regex(/^[A-Z]{3}$/, 'Enter a three-letter code, such as EUR'),
  ),
  budget: v.nullable(number(MONEY)),
});
export const projectRecord = v.object({
  id,
  ...projectFields.entries,
  status: v.picklist(STATUSES),
  createdAt: instant,
  updatedAt: instant,
  copiedFromId: v.nullable(id),
});

export const materialFields = v.object({
  name: text(MAX_LENGTH.name, 'Enter a name for the material'),
  requiredQty: number(QUANTITY),
  /** The sum that gave the required quantity, in the app's own spelling. */
  requiredSum: v.nullable(text(MAX_LENGTH.sum)),
  unit: text(MAX_LENGTH.unit, 'Enter a unit, such as kg'),
  wastePct: number(WASTE),
  alreadyHave: v.nullable(number(IN_HAND)),
  notes: text(MAX_LENGTH.note),
});
export const materialRecord = v.object({
  id,
  projectId: id,
  ...materialFields.entries,
  selectedQuoteId: v.nullable(id),
  sortOrder: integer,
  /** In the trolley. */
  isTicked: v.boolean(),
  /** The user has closed its shortage. */
  hasEnough: v.boolean(),
});

export const quoteFields = v.object({
  label: text(MAX_LENGTH.label, 'Enter a store or brand'),
  packSize: number(QUANTITY),
  packPrice: number(MONEY),
  note: text(MAX_LENGTH.note),
});
export const quoteRecord = v.object({ id, materialId: id, ...quoteFields.entries });
/** With whether to select the quote as it is saved. */
export const quoteInput = v.object({ ...quoteFields.entries, selects: v.boolean() });

export const lineFields = v.object({
  materialId: id,
  quoteId: v.nullable(id),
  packsBought: number(PACKS),
  packSize: number(QUANTITY),
  linePrice: v.nullable(number(MONEY)),
});
export const lineRecord = v.object({ id, batchId: id, ...lineFields.entries });

export const purchaseFields = v.object({
  /** A return's amount and packs are stored positive too. */
  kind: v.picklist(PURCHASE_KINDS),
  date: v.custom<string>(
    (value) => typeof value === 'string' && value.length === 10 && isDay(value),
    'Choose a date',
  ),
  store: text(MAX_LENGTH.store),
  amountPaid: number(MONEY),
  note: text(MAX_LENGTH.note),
});
export const purchaseRecord = v.object({ id, projectId: id, ...purchaseFields.entries });
/** With its lines, each of which can say "I have enough" on a return. */
export const purchaseInput = v.object({
  ...purchaseFields.entries,
  lines: v.array(v.object({ ...lineFields.entries, hasEnough: v.boolean() })),
});

const ownerEntries = { ownerType: v.picklist(['material', 'batch']), ownerId: id };

/** A photo apart from its owner, as a form holds it before the first save. */
export const photo = v.object({
  id,
  fileName: v.string(),
  width: pixels,
  height: pixels,
  createdAt: instant,
});
export const photoRecord = v.object({ ...photo.entries, ...ownerEntries });
/** A material or a purchase, saved or not. */
export const photoOwner = v.object({ ...ownerEntries, projectId: id });

/** The value as the schema reads it. Refuses with the first fault. */
export function checked<Schema extends v.GenericSchema>(
  schema: Schema,
  value: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value);
  if (!result.success) throw new Refusal(result.issues[0].message);
  return result.output;
}
