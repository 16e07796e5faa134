import { decimal, sum, type Decimal } from './decimal';
import { formatMoney } from './format';
import type { LineValues } from './forms';
import { groupBy } from './lists';
import { planMaterial, type MaterialPlan } from './materialPlan';
import { moneyIn, PACKS, QUANTITY } from './numberRules';
import { packsFor } from './packs';
import { moreOrLess } from './phrases';
import { quantityOf } from './progress';
import { fieldText, readNumber } from './readNumber';
import type { Line, Quote } from './records';

// The basket is the lines of a purchase as they are being typed.

/** Each material by its id, as it would stand if the basket were saved. */
export type Outlook = ReadonlyMap<string, MaterialPlan>;

const packsOf = (line: LineValues) => ({
  packsBought: readNumber(line.packsBought, PACKS).value ?? 0,
  packSize: readNumber(line.packSize, QUANTITY).value ?? 0,
});

/** @param replaced The saved lines of the purchase that is being edited. */
export function outlookWith(
  basket: readonly LineValues[],
  materials: readonly MaterialPlan[],
  replaced: readonly Line[],
): Outlook {
  const added = groupBy(basket, (line) => line.materialId);
  const removed = groupBy(replaced, (line) => line.materialId);
  return new Map(
    materials.map((plan) => {
      const { id } = plan.material;
      if (!added.has(id) && !removed.has(id)) return [id, plan];
      const purchased = plan.purchased
        .minus(quantityOf(removed.get(id) ?? []))
        .plus(quantityOf(added.get(id)?.map(packsOf) ?? []));
      return [id, planMaterial(plan.material, purchased)];
    }),
  );
}

/** A line for what is still short, in this quote's packs. Without a quote, the size is to be typed. */
export function lineFor({ material, shortage }: MaterialPlan, quote: Quote | null): LineValues {
  const packs = quote ? packsFor(shortage, quote.packSize) : 1;
  return {
    materialId: material.id,
    quoteId: quote?.id ?? null,
    packsBought: fieldText(Math.min(PACKS.max, Math.max(1, packs))),
    packSize: fieldText(quote?.packSize),
    linePrice: '',
  };
}

/** The basket at quoted prices. Null unless each line is a pack that its quote still offers. */
export function quotedEstimate(basket: readonly LineValues[], outlook: Outlook): Decimal | null {
  const costs = basket.flatMap((line) => {
    const { packsBought, packSize } = packsOf(line);
    const quote = outlook
      .get(line.materialId)
      ?.material.quotes.find(({ id }) => id === line.quoteId);
    return quote?.packSize === packSize && packsBought > 0
      ? decimal(quote.packPrice).times(packsBought)
      : [];
  });
  return costs.length > 0 && costs.length === basket.length ? sum(costs) : null;
}

/** The line prices set against the amount paid. Null when no line has one. */
export function describeLinePrices(
  basket: readonly LineValues[],
  paid: number | undefined,
  currency: string,
): string | null {
  const prices = basket.flatMap(
    (line) => readNumber(line.linePrice, moneyIn(currency)).value ?? [],
  );
  if (prices.length === 0) return null;
  const total = sum(prices);
  const subject =
    prices.length === basket.length
      ? 'Line prices'
      : `Prices on ${prices.length} of ${basket.length} lines`;
  const sentence = `${subject} come to ${formatMoney(total, currency)}`;
  if (paid === undefined) return sentence;
  return `${sentence}, ${total.eq(paid) ? 'the same as' : `${moreOrLess(total.minus(paid), currency)} than`} you paid`;
}
