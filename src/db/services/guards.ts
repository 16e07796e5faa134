import { eq } from 'drizzle-orm';
import { isActive } from '@/planning/lifecycle';
import type { Project } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { columns } from '../columns';
import type { Transaction } from '../database';
import { projects } from '../schema';

/** The one row that a statement should have found. */
export function found<Row>([row]: (Row | undefined)[], noun: string): Row {
  if (!row) throw new Refusal(`This ${noun} no longer exists.`);
  return row;
}

/** Every change inside a project starts here: it refuses a read-only one, and dates the change. */
export async function beginChange(tx: Transaction, projectId: string): Promise<Project> {
  const project = found(
    await tx.db
      .update(projects)
      .set({ updatedAt: tx.now })
      .where(eq(projects.id, projectId))
      .returning(columns.projects),
    'project',
  );
  if (!isActive(project)) {
    throw new Refusal(`This project is ${project.status}. Reopen it to make changes.`);
  }
  return project;
}
