import { decimal, sum, type Decimal } from '../decimal';
import { quantityOf } from '../ledger';
import { groupBy } from '../lists';
import { figuresOf, type MaterialFigures } from '../materialFigures';
import { PACKS } from '../numberRules';
import { packsFor } from '../packs';
import type { ProjectPlan } from '../projectPlan';
import type { Line, Quote } from '../records';
import { formatMoney } from '../wording/format';
import { moreOrLess } from '../wording/phrases';
import type { NewLine, ReadLine } from './purchaseForm';

export type FiguresById = ReadonlyMap<string, MaterialFigures>;

const packsOf = (line: ReadLine) => ({
  packsBought: line.packsBought ?? 0,
  packSize: line.packSize ?? 0,
});

/**
 * Each material as it would stand if the typed lines were saved.
 *
 * @param replaced The saved lines of the purchase that is being edited.
 */
export function figuresWithLines(
  typedLines: readonly ReadLine[],
  materials: readonly MaterialFigures[],
  replaced: readonly Line[],
): FiguresById {
  const added = groupBy(typedLines, (line) => line.materialId);
  const removed = groupBy(replaced, (line) => line.materialId);
  return new Map(
    materials.map((figures) => {
      const { id } = figures.material;
      if (!added.has(id) && !removed.has(id)) return [id, figures];
      const purchased = figures.purchased
        .minus(quantityOf(removed.get(id) ?? []))
        .plus(quantityOf(added.get(id)?.map(packsOf) ?? []));
      return [id, figuresOf(figures.material, purchased)];
    }),
  );
}

/** A line for what is still short, in this quote's packs. Without a quote, the size is to be typed. */
export function lineFor({ material, shortage }: MaterialFigures, quote: Quote | null): NewLine {
  const packs = quote ? packsFor(shortage, quote.packSize) : 1;
  return {
    materialId: material.id,
    quoteId: quote?.id ?? null,
    packsBought: Math.min(PACKS.max, Math.max(1, packs)),
    packSize: quote?.packSize ?? null,
    linePrice: null,
  };
}

/** A line for each of these quotes, in the project's order. */
export function linesFor({ materials }: ProjectPlan, quoteIds: readonly string[]): NewLine[] {
  const wanted = new Set(quoteIds);
  return materials.flatMap((figures) =>
    figures.material.quotes
      .filter(({ id }) => wanted.has(id))
      .map((quote) => lineFor(figures, quote)),
  );
}

/** The lines at quoted prices. Null unless each line is a pack that its quote still offers. */
export function quotedEstimate(
  typedLines: readonly ReadLine[],
  figuresById: FiguresById,
): Decimal | null {
  const costs = typedLines.flatMap((line) => {
    const { packsBought, packSize } = packsOf(line);
    const quote = figuresById
      .get(line.materialId)
      ?.material.quotes.find(({ id }) => id === line.quoteId);
    return quote?.packSize === packSize && packsBought > 0
      ? decimal(quote.packPrice).times(packsBought)
      : [];
  });
  return costs.length > 0 && costs.length === typedLines.length ? sum(costs) : null;
}

/** The line prices set against the amount paid. Null when no line has one. */
export function describeLinePrices(
  typedLines: readonly ReadLine[],
  paid: number | undefined,
  currency: string,
): string | null {
  const prices = typedLines.flatMap((line) => line.linePrice ?? []);
  if (prices.length === 0) return null;
  const total = sum(prices);
  const subject =
    prices.length === typedLines.length
      ? 'Line prices'
      : `Prices on ${prices.length} of ${typedLines.length} lines`;
  const sentence = `${subject} come to ${formatMoney(total, currency)}`;
  if (paid === undefined) return sentence;
  return `${sentence}, ${total.eq(paid) ? 'the same as' : `${moreOrLess(total.minus(paid), currency)} than`} you paid`;
}
