import { sum, type Decimal } from './decimal';
import { latestPurchases } from './ledger';
import { groupBy } from './lists';
import type { MaterialFigures } from './materialFigures';
import type { ProjectPlan } from './projectPlan';

/** Two spellings of a store that differ only in letter case are one store. */
export const storeKey = (name: string): string => name.trim().toLowerCase();

/** A material that is short, and has a selected quote. */
export type RowToBuy = MaterialFigures & { choice: NonNullable<MaterialFigures['choice']> };

export interface StoreToVisit {
  name: string;
  rows: RowToBuy[];
  subtotal: Decimal;
}

export const isRowToBuy = (figures: MaterialFigures): figures is RowToBuy =>
  !figures.isCovered && figures.choice !== null;

/** What is still short, in the project's order: by store, and then what has no quote selected. */
export function listToBuy(materials: readonly MaterialFigures[]) {
  const byStore = groupBy(materials.filter(isRowToBuy), ({ choice }) =>
    storeKey(choice.quote.label),
  );
  return {
    stores: [...byStore.values()].map((rows): StoreToVisit => ({
      name: rows[0]?.choice.quote.label ?? '',
      rows,
      subtotal: costOf(rows),
    })),
    unplanned: materials.filter(({ isCovered, choice }) => !isCovered && !choice),
  };
}

export const costOf = (rows: readonly RowToBuy[]): Decimal =>
  sum(rows.map(({ choice }) => choice.remaining.cost));

const MOST_STORES = 20;

/** The stores that the project names, each once: those bought from, latest first, then those quoted. */
export function storesOf({ purchases, materials }: ProjectPlan): string[] {
  const names = [
    ...latestPurchases(purchases).map(({ store }) => store),
    ...materials.flatMap(({ material }) => material.quotes.map(({ label }) => label)),
  ];
  return [...groupBy(names, storeKey).values()]
    .flatMap(([name]) => name || [])
    .slice(0, MOST_STORES);
}
