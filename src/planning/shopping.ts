import { groupBy, newestFirst } from './lists';
import type { MaterialFigures } from './materialFigures';
import type { ProjectPlan } from './projectPlan';
import type { PurchaseEntry } from './records';

/** Two spellings of a store that differ only in letter case are one store. */
export const storeKey = (name: string): string => name.trim().toLowerCase();

/** What is still short, with each store's lines together and the unplanned materials last. */
export function shoppingList({ shortages }: ProjectPlan): MaterialFigures[] {
  const byStore = groupBy(shortages, ({ choice }) => storeKey(choice?.quote.label ?? ''));
  return [...byStore.values()].flat().sort((a, b) => Number(!a.choice) - Number(!b.choice));
}

export const latestPurchases = (purchases: readonly PurchaseEntry[]): PurchaseEntry[] =>
  newestFirst(purchases, (purchase) => purchase.date);

export const purchasesOf = ({ purchases }: ProjectPlan, materialId: string): PurchaseEntry[] =>
  latestPurchases(
    purchases.filter(({ lines }) => lines.some((line) => line.materialId === materialId)),
  );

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
