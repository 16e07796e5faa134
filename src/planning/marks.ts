import { movementsByMaterial } from './ledger';
import { isRowToBuy } from './listToBuy';
import type { ProjectPlan } from './projectPlan';

/** What the user can mark a material with. */
export type MaterialMark = 'isTicked' | 'hasEnough';

/**
 * The materials whose marks a change has outdated. A tick goes with a new purchase of its material,
 * another selection, or its row leaving the list. "I have enough" goes once the gap widens or closes.
 *
 * @param renewed The materials of which this very change says "I have enough".
 */
export function outdatedMarks(
  before: ProjectPlan,
  after: ProjectPlan,
  renewed: readonly string[],
): Record<MaterialMark, string[]> {
  const earlier = new Map(before.materials.map((figures) => [figures.material.id, figures]));
  const known = new Set(before.purchases.map(({ id }) => id));
  const justBought = movementsByMaterial(
    after.purchases.filter(({ id, kind }) => kind === 'purchase' && !known.has(id)),
  );

  const outdated: Record<MaterialMark, string[]> = { isTicked: [], hasEnough: [] };
  for (const figures of after.materials) {
    const { id, isTicked, hasEnough, selectedQuoteId } = figures.material;
    const was = earlier.get(id) ?? figures;
    if (
      isTicked &&
      (justBought.has(id) ||
        selectedQuoteId !== was.material.selectedQuoteId ||
        !isRowToBuy(figures))
    ) {
      outdated.isTicked.push(id);
    }
    if (hasEnough && (figures.gap.eq(0) || (figures.gap.gt(was.gap) && !renewed.includes(id)))) {
      outdated.hasEnough.push(id);
    }
  }
  return outdated;
}
