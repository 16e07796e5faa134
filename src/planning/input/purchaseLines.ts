import { decimal, divide, sum } from '../decimal';
import {
  movementsByMaterial,
  packKey,
  quantityOf,
  type BoughtPack,
  type PurchaseKind,
} from '../ledger';
import { figuresOf, type MaterialFigures } from '../materialFigures';
import { PACKS } from '../numberRules';
import { packsFor } from '../packs';
import type { ProjectPlan } from '../projectPlan';
import type { Line, LineInput, Quote } from '../records';
import { moneyIn, optional, PACKS_FIELD, type DecimalMark } from './fieldRules';
import { fieldTexts, readNumbers, type AsTyped } from './form';
import { packSizeIn } from './quoteForm';

/** `isCountSet` tells that the user has set the count, so another pack leaves it alone. */
export type LineValues = AsTyped<LineInput> & { isCountSet: boolean };

/** A line whose pack size may be still to type. */
export type NewLine = Pick<Line, 'materialId' | 'quoteId' | 'packsBought' | 'linePrice'> & {
  packSize: number | null;
};

export type ReadLine = ReturnType<typeof readLines>[number];

/** @param bought On a return, the pack that goes back. */
export const lineRules = (unit: string, currency: string, bought?: BoughtPack) => ({
  packsBought: bought ? { ...PACKS_FIELD, max: bought.kept } : PACKS_FIELD,
  packSize: packSizeIn(unit),
  linePrice: optional(moneyIn(currency)),
});

export const lineValues = (line: NewLine, mark: DecimalMark): LineValues => ({
  materialId: line.materialId,
  quoteId: line.quoteId,
  ...fieldTexts(line, lineRules('', ''), mark),
  hasEnough: false,
  isCountSet: false,
});

/** The lines with their numbers read, each pack size in its own material's unit. */
export function readLines(
  lines: readonly LineValues[],
  { project, materials }: ProjectPlan,
  mark: DecimalMark,
  returnable: readonly BoughtPack[] = [],
) {
  const units = new Map(materials.map(({ material }) => [material.id, material.unit]));
  return lines.map((line) => {
    const { packsBought, packSize, linePrice, ...rest } = line;
    const readAs = (bought?: BoughtPack) => ({
      ...rest,
      ...readNumbers(
        line,
        lineRules(units.get(line.materialId) ?? '', project.currencyCode, bought),
        mark,
      ),
    });
    const read = readAs();
    const bought = returnable.find((pack) => packKey(pack) === packKey(read));
    return { ...(bought ? readAs(bought) : read), bought };
  });
}

/** Each material by its id, as it would stand if these lines were saved. */
export function figuresWithLines(
  { materials }: ProjectPlan,
  kind: PurchaseKind,
  typed: readonly ReadLine[],
): ReadonlyMap<string, MaterialFigures> {
  const lines = typed.map(({ materialId, packsBought, packSize }) => ({
    materialId,
    packsBought: packsBought ?? 0,
    packSize: packSize ?? 0,
  }));
  const movements = movementsByMaterial([{ kind, lines }]);
  return new Map(
    materials.map((figures) => {
      const { material, purchased } = figures;
      const own = movements.get(material.id);
      return [material.id, own ? figuresOf(material, purchased.plus(quantityOf(own))) : figures];
    }),
  );
}

/** A line for what is still short, in packs of this size. */
export const lineWithPack = (
  { material, shortage }: MaterialFigures,
  { quoteId, packSize }: Pick<NewLine, 'quoteId' | 'packSize'>,
): NewLine => ({
  materialId: material.id,
  quoteId,
  packsBought: packSize ? Math.min(PACKS.max, Math.max(1, packsFor(shortage, packSize))) : 1,
  packSize,
  linePrice: null,
});

/** The same in a quote's packs. Without a quote, the size is to be typed. */
export const lineFor = (figures: MaterialFigures, quote: Quote | undefined): NewLine =>
  lineWithPack(figures, { quoteId: quote?.id ?? null, packSize: quote?.packSize ?? null });

/** A return of one such pack. */
export const returnLineFor = ({ materialId, quoteId, packSize }: BoughtPack): NewLine => ({
  materialId,
  quoteId,
  packSize,
  packsBought: 1,
  linePrice: null,
});

/**
 * What the lines come to: at the price that their pack was bought for, where it has one, or else
 * at its quote's. Null unless every line has a price.
 */
export function estimateOf(lines: readonly ReadLine[], plan: ProjectPlan) {
  const quotes = new Map(
    plan.materials.flatMap(({ material }) => material.quotes.map((quote) => [quote.id, quote])),
  );

  const costs = lines.flatMap((line) => {
    if (!line.packsBought) return [];
    const paid = line.bought?.priced;
    if (paid) {
      return divide(
        decimal(paid.linePrice ?? 0).times(line.packsBought),
        paid.packsBought,
        2,
        'nearest',
      );
    }
    const quote = quotes.get(line.quoteId ?? '');
    return quote && quote.packSize === line.packSize
      ? decimal(quote.packPrice).times(line.packsBought)
      : [];
  });
  if (costs.length === 0 || costs.length < lines.length) return null;
  return {
    amount: sum(costs),
    source: lines.some((line) => line.bought?.priced) ? 'paid' : 'quoted',
  };
}

export type Estimate = ReturnType<typeof estimateOf>;
