import { groupBy, newestFirst } from './lists';
import type { MaterialPlan } from './materialPlan';
import type { ProjectPlan } from './projectPlan';
import type { BatchEntry } from './records';

/** Two spellings of a store that differ only in letter case are one store. */
export const storeKey = (name: string): string => name.trim().toLowerCase();

/** What is still short, with each store's lines together and the unplanned materials last. */
export function shoppingList({ shortages }: ProjectPlan): MaterialPlan[] {
  const byStore = groupBy(shortages, ({ choice }) => storeKey(choice?.quote.label ?? ''));
  return [...byStore.values()].flat().sort((a, b) => Number(!a.choice) - Number(!b.choice));
}

export const latestPurchases = (batches: readonly BatchEntry[]): BatchEntry[] =>
  newestFirst(batches, (batch) => batch.date);

export const purchasesOf = ({ batches }: ProjectPlan, materialId: string): BatchEntry[] =>
  latestPurchases(
    batches.filter(({ lines }) => lines.some((line) => line.materialId === materialId)),
  );

const MOST_STORES = 20;

/** The stores that the project names, each once: those bought from, latest first, then those quoted. */
export function storesOf({ batches, materials }: ProjectPlan): string[] {
  const names = [
    ...latestPurchases(batches).map(({ store }) => store),
    ...materials.flatMap(({ material }) => material.quotes.map(({ label }) => label)),
  ];
  return [...groupBy(names, storeKey).values()]
    .flatMap(([name]) => name || [])
    .slice(0, MOST_STORES);
}
