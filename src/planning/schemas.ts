import * as z from 'zod/mini';
import { decimal } from './decimal';
import { STATUSES } from './lifecycle';
import { MAX_LENGTH } from './limits';
import { faultIn, IN_HAND, MONEY, PACKS, QUANTITY, WASTE, type NumberRule } from './numberRules';
import { Refusal } from './Refusal';

/** Trimmed text. It is required when there is a message for leaving it blank. */
const text = (max: number, whenBlank?: string) =>
  z.string().check(
    // SQLite on iOS would cut the text at a NUL.
    z.overwrite((value) => value.replaceAll('\0', '').trim()),
    z.refine((value) => whenBlank === undefined || value !== '', whenBlank),
    z.refine((value) => value.length <= max || [...value.slice(0, 2 * max + 1)].length <= max, {
      error: () => `Use at most ${max.toLocaleString('en-US')} characters`,
    }),
  );

const number = (rule: NumberRule) =>
  z.number().check(({ value, issues }) => {
    const message = faultIn(decimal(value), rule);
    if (message) issues.push({ code: 'custom', message, input: value });
  });

const id = z.string().check(z.regex(/^[^\0]+$/), z.maxLength(MAX_LENGTH.id));
const pixels = z.int().check(z.positive());

const FIRST_INSTANT = Date.parse('0000-01-01T00:00:00.000Z');
const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** Always stored in UTC and with a year of four digits, so that instants sort as text. */
export const instant = z.pipe(
  // A zone can carry a time into a year of more digits, which schema 1 stored as it came.
  z.union([
    z.iso.datetime({ offset: true }),
    z.string().check(z.refine((value) => new Date(value).toJSON() === value)),
  ]),
  z.transform((value) =>
    new Date(Math.min(LAST_INSTANT, Math.max(FIRST_INSTANT, Date.parse(value)))).toISOString(),
  ),
);

// Each `…Fields` is what the user enters. The record adds what the app keeps beside it.

export const projectFields = z.object({
  name: text(MAX_LENGTH.name, 'Enter a name for the project'),
  currencyCode: z
    .string()
    .check(
      z.trim(),
      z.toUpperCase(),
      z.regex(/^[A-Z]{3}$/, 'Enter a three-letter code, such as EUR'),
    ),
  budget: z.nullable(number(MONEY)),
});
export const projectRecord = z.object({
  id,
  ...projectFields.shape,
  status: z.enum(STATUSES),
  createdAt: instant,
  updatedAt: instant,
  copiedFromId: z.nullable(id),
});

export const materialFields = z.object({
  name: text(MAX_LENGTH.name, 'Enter a name for the material'),
  requiredQty: number(QUANTITY),
  /** The sum that gave the required quantity, in the app's own spelling. */
  requiredSum: z.nullable(text(MAX_LENGTH.sum)),
  unit: text(MAX_LENGTH.unit, 'Enter a unit, such as kg'),
  wastePct: number(WASTE),
  alreadyHave: z.nullable(number(IN_HAND)),
  notes: text(MAX_LENGTH.note),
});
export const materialRecord = z.object({
  id,
  projectId: id,
  ...materialFields.shape,
  selectedQuoteId: z.nullable(id),
  sortOrder: z.int(),
  /** In the trolley. */
  isTicked: z.boolean(),
  /** The user has closed its shortage. */
  hasEnough: z.boolean(),
});

export const quoteFields = z.object({
  label: text(MAX_LENGTH.label, 'Enter a store or brand'),
  packSize: number(QUANTITY),
  packPrice: number(MONEY),
  note: text(MAX_LENGTH.note),
});
export const quoteRecord = z.object({ id, materialId: id, ...quoteFields.shape });

export const purchaseFields = z.object({
  /** A return's amount and packs are stored positive too. */
  kind: z.enum(['purchase', 'return']),
  date: z.iso.date('Choose a date'),
  store: text(MAX_LENGTH.store),
  amountPaid: number(MONEY),
  note: text(MAX_LENGTH.note),
});
export const purchaseRecord = z.object({ id, projectId: id, ...purchaseFields.shape });

export const lineFields = z.object({
  materialId: id,
  quoteId: z.nullable(id),
  packsBought: number(PACKS),
  packSize: number(QUANTITY),
  linePrice: z.nullable(number(MONEY)),
});
export const lineRecord = z.object({ id, batchId: id, ...lineFields.shape });

export const photoRecord = z.object({
  id,
  ownerType: z.enum(['material', 'batch']),
  ownerId: id,
  fileName: z.string(),
  width: pixels,
  height: pixels,
  createdAt: instant,
});

/** A photo apart from its owner, as a form holds it before the first save. */
export const photo = z.omit(photoRecord, { ownerType: true, ownerId: true });

/** A material or a purchase, saved or not. */
export const photoOwner = z.extend(z.pick(photoRecord, { ownerType: true, ownerId: true }), {
  projectId: id,
});

export const quoteInput = z.extend(quoteFields, { selects: z.boolean() });
export const purchaseInput = z.extend(purchaseFields, {
  lines: z.array(z.extend(lineFields, { hasEnough: z.boolean() })),
});

/** The value as the schema reads it. Refuses with the first fault. */
export function checked<Schema extends z.ZodMiniType>(
  schema: Schema,
  value: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
}
