import { decimal, max, sum, ZERO, type Decimal } from './decimal';
import { moneyOf, movementsByMaterial, quantityOf } from './ledger';
import { figuresOf, type MaterialFigures } from './materialFigures';
import type { Project, ProjectEntry, PurchaseEntry } from './records';

/** Materials with no selected quote count in `unplanned` alone. */
export interface Totals {
  planned: Decimal;
  /** Paid − refunded. */
  actual: Decimal;
  refunded: Decimal;
  /** Actual − planned. */
  variance: Decimal;
  /** Budget − the larger of planned and actual. Null without a budget. */
  budgetRemaining: Decimal | null;
  stillToBuy: Decimal;
  /** Actual + still to buy. */
  forecast: Decimal;
  /** Zero when the forecast is within the budget, or there is none. */
  forecastOverBudget: Decimal;
  unplanned: number;
  /** Whether a quote is selected for anything that there is to buy. */
  hasPlan: boolean;
}

/** A project with every figure worked out. */
export interface ProjectPlan {
  project: Project;
  materials: MaterialFigures[];
  /** The materials that are still short, planned or not. */
  shortages: MaterialFigures[];
  /** In order of entry. */
  purchases: PurchaseEntry[];
  totals: Totals;
}

function totalsOf(
  { budget }: Project,
  materials: MaterialFigures[],
  purchases: PurchaseEntry[],
): Totals {
  const choices = materials.flatMap(({ choice }) => choice ?? []);
  const planned = sum(choices.map(({ cost }) => cost));
  const { actual, refunded } = moneyOf(purchases);
  const stillToBuy = sum(choices.map(({ remaining }) => remaining.cost));
  const forecast = actual.plus(stillToBuy);
  return {
    planned,
    actual,
    refunded,
    hasPlan: choices.some(({ packs }) => packs > 0),
    variance: actual.minus(planned),
    budgetRemaining: budget === null ? null : decimal(budget).minus(max(planned, actual)),
    stillToBuy,
    forecast,
    forecastOverBudget: budget === null ? ZERO : max(ZERO, forecast.minus(budget)),
    unplanned: materials.filter(({ isUnplanned }) => isUnplanned).length,
  };
}

export function planProject(entry: ProjectEntry): ProjectPlan {
  const { project, purchases } = entry;
  const movements = movementsByMaterial(purchases);
  const materials = entry.materials.map((material) =>
    figuresOf(material, quantityOf(movements.get(material.id))),
  );

  return {
    project,
    materials,
    shortages: materials.filter(({ isCovered }) => !isCovered),
    purchases,
    totals: totalsOf(project, materials, purchases),
  };
}

export const findFigures = (
  plan: ProjectPlan,
  id: string | undefined,
): MaterialFigures | undefined => plan.materials.find(({ material }) => material.id === id);

/** The project as it would stand without this purchase, for the form that edits it. */
export function planWithout(plan: ProjectPlan, purchaseId: string): ProjectPlan {
  const purchases = plan.purchases.filter(({ id }) => id !== purchaseId);
  if (purchases.length === plan.purchases.length) return plan;
  return planProject({
    project: plan.project,
    materials: plan.materials.map(({ material }) => material),
    purchases,
  });
}
