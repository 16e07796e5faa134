import { today } from '../days';
import { resumedValues } from '../drafts';
import { packKey, returnablePacks, type BoughtPack } from '../ledger';
import { storeKey } from '../listToBuy';
import { findFigures, type ProjectPlan } from '../projectPlan';
import type { Purchase, PurchaseEntry, PurchaseInput } from '../records';
import { purchaseInput } from '../schemas';
import { moneyIn } from './fieldRules';
import { fieldTexts, readNumbers, type AsTyped, type FormReader } from './form';
import {
  lineFor,
  lineValues,
  readLines,
  returnLineFor,
  type LineValues,
  type NewLine,
} from './purchaseLines';

export type PurchaseValues = AsTyped<Omit<PurchaseInput, 'lines'>> & { lines: LineValues[] };

/** What a new purchase or return opens with. */
export interface PurchaseStart extends Pick<Purchase, 'kind' | 'store'> {
  lines: NewLine[];
}

const BLANK_LINE: NewLine = {
  materialId: '',
  quoteId: '',
  packsBought: 1,
  packSize: null,
  linePrice: null,
};

export const purchaseRules = (currency: string) => ({ amountPaid: moneyIn(currency) });

/** What is still short in the packs of these quotes, with their store if they share one. */
export function startPurchase(
  { materials }: ProjectPlan,
  quoteIds: readonly string[] = [],
): PurchaseStart {
  const wanted = new Set(quoteIds);
  const picks = materials.flatMap((figures) =>
    figures.material.quotes.filter(({ id }) => wanted.has(id)).map((quote) => ({ figures, quote })),
  );
  const store = picks[0]?.quote.label ?? '';
  return {
    kind: 'purchase',
    store: picks.every(({ quote }) => storeKey(quote.label) === storeKey(store)) ? store : '',
    lines: picks.map(({ figures, quote }) => lineFor(figures, quote)),
  };
}

/** The packs that a return offers first: those of the purchase that it started from, if any. */
export function packsToOffer(
  returnable: readonly BoughtPack[],
  from: PurchaseEntry | undefined,
): BoughtPack[] {
  const keys = new Set(from?.lines.map(packKey));
  return returnable.filter((pack) => !from || keys.has(packKey(pack)));
}

/** A return to this purchase's store. Where it holds one kind of pack, that is what goes back. */
export function startReturn(
  { purchases }: ProjectPlan,
  from: PurchaseEntry | undefined,
): PurchaseStart {
  const packs = from ? packsToOffer(returnablePacks(purchases), from) : [];
  return {
    kind: 'return',
    store: from?.store ?? '',
    lines: packs.length === 1 ? packs.map(returnLineFor) : [],
  };
}

export function purchaseForm(
  plan: ProjectPlan,
  opening: PurchaseEntry | PurchaseStart,
): FormReader<PurchaseValues, PurchaseInput> {
  const saved = 'id' in opening ? opening : undefined;
  const rules = purchaseRules(plan.project.currencyCode);
  const others = plan.purchases.filter(({ id }) => id !== saved?.id);
  const returnable = opening.kind === 'return' ? returnablePacks(others) : [];
  return {
    start: (mark) => ({
      kind: opening.kind,
      date: saved?.date ?? today(),
      store: opening.store,
      note: saved?.note ?? '',
      ...fieldTexts(saved, rules, mark),
      lines: opening.lines.map((line) => ({
        ...lineValues(line, mark),
        isCountSet: !!saved,
        hasEnough:
          saved?.kind === 'return' && !!findFigures(plan, line.materialId)?.material.hasEnough,
      })),
    }),
    schema: purchaseInput,
    read: (values, mark) => ({
      ...values,
      ...readNumbers(values, rules, mark),
      lines: readLines(values.lines, plan, mark, returnable),
    }),
    refit: (values) => ({
      ...values,
      lines: values.lines.flatMap((typed) => {
        const line = resumedValues(lineValues(BLANK_LINE, '.'), typed);
        const quotes = findFigures(plan, line.materialId)?.material.quotes;
        return quotes
          ? { ...line, quoteId: quotes.find(({ id }) => id === line.quoteId)?.id ?? null }
          : [];
      }),
    }),
  };
}
