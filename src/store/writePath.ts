import type { Database, Reader, Transaction } from '@/db/database';
import { markMaterials } from '@/db/services/materials';
import { readProjectEntry, readProjects } from '@/db/services/projects';
import { outdatedMarks } from '@/planning/marks';
import { planProject, type ProjectPlan } from '@/planning/projectPlan';
import { Refusal } from '@/planning/Refusal';
import { describeOverdraft } from '@/planning/wording/findings';
import { afterReload, type ProjectStore } from './projectStore';

export async function readPlan(
  reader: Reader,
  projectId: string,
): Promise<ProjectPlan | undefined> {
  const entry = await readProjectEntry(reader, projectId);
  return entry && planProject(entry);
}

/**
 * Returns the one way to change a project. It writes, then reads the project again and plans it in
 * the same transaction, so the store is the database. The rules that hold whatever was changed are
 * kept here: nothing is returned that was not bought, and no mark outlives what it stood for.
 */
export function createWritePath(database: Database, store: ProjectStore) {
  /** @param hasEnough The materials of which the write itself says "I have enough". */
  return async function change<Result>(
    projectId: string,
    write: (tx: Transaction) => Promise<Result>,
    hasEnough: readonly string[] = [],
  ): Promise<Result> {
    const { result, projects, plan } = await database.write(async (tx) => {
      const before = store.getState().plans.get(projectId) ?? (await readPlan(tx, projectId));
      const result = await write(tx);
      const [projects, plan] = await Promise.all([readProjects(tx), readPlan(tx, projectId)]);
      if (!before || !plan) return { result, projects, plan };

      const overdraft = describeOverdraft(plan);
      if (overdraft) throw new Refusal(`That would leave ${overdraft}. Check the returns first.`);

      const outdated = outdatedMarks(before, plan, hasEnough);
      if (Object.values(outdated).flat().length === 0) return { result, projects, plan };
      await markMaterials(tx, projectId, outdated.isTicked, { isTicked: false });
      await markMaterials(tx, projectId, outdated.hasEnough, { hasEnough: false });
      return { result, projects, plan: await readPlan(tx, projectId) };
    });
    store.setState((state) => afterReload(state, projects, plan));
    return result;
  };
}
