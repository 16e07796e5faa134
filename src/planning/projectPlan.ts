import { decimal, max, sum, ZERO, type Decimal } from './decimal';
import { quantityOf } from './ledger';
import { groupBy } from './lists';
import { figuresOf, type MaterialFigures } from './materialFigures';
import type { Project, ProjectEntry, PurchaseEntry } from './records';

/** Materials with no selected quote count in `unplanned` alone. */
export interface Totals {
  planned: Decimal;
  actual: Decimal;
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
  const actual = sum(purchases.map(({ amountPaid }) => amountPaid));
  const stillToBuy = sum(choices.map(({ remaining }) => remaining.cost));
  const forecast = actual.plus(stillToBuy);
  return {
    planned,
    actual,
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
  const linesOf = groupBy(
    purchases.flatMap(({ lines }) => lines),
    (line) => line.materialId,
  );

  const materials = entry.materials.map((material) =>
    figuresOf(material, quantityOf(linesOf.get(material.id) ?? [])),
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
