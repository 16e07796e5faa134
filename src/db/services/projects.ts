import { eq } from 'drizzle-orm';
import { copyOf } from '@/planning/copy';
import { allows, statusAfter, type Transition } from '@/planning/lifecycle';
import type { Project, ProjectEntry, ProjectInput } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { checked, projectFields } from '@/planning/schemas';
import { columns } from '../columns';
import type { Reader, Transaction } from '../database';
import { recordsFrom } from '../rows';
import { projects } from '../schema';
import { beginChange, found } from './guards';
import { hasPurchases } from './purchases';
import { insertRecords } from './records';

/** In order of entry. */
export const readProjects = async ({ queries }: Reader): Promise<Project[]> =>
  recordsFrom(columns.projects, await queries.projects.values());

async function readProject({ db }: Reader, id: string): Promise<Project> {
  return found(
    await db.select(columns.projects).from(projects).where(eq(projects.id, id)),
    'project',
  );
}

/** The project with everything in it, if there is one with this id. */
export async function readProjectEntry(
  { queries }: Reader,
  id: string,
): Promise<ProjectEntry | undefined> {
  const [row] = await queries.projectEntry.all({ id });
  if (!row) return undefined;
  const { materials, purchases, ...project } = row;
  return { project, materials, purchases };
}

/** Updates the project with this id, or adds it. */
export async function saveProject(tx: Transaction, id: string, input: ProjectInput): Promise<void> {
  const fields = checked(projectFields, input);
  const added = await tx.db
    .insert(projects)
    .values({ ...fields, id, status: 'planning', createdAt: tx.now, updatedAt: tx.now })
    .onConflictDoNothing()
    .returning({ id: projects.id });
  if (added.length > 0) return;

  const { currencyCode } = await beginChange(tx, id);
  if (fields.currencyCode !== currencyCode && (await hasPurchases(tx, id))) {
    throw new Refusal('The currency cannot change once a purchase is recorded.');
  }
  await tx.db.update(projects).set(fields).where(eq(projects.id, id));
}

export async function changeProjectStatus(
  tx: Transaction,
  id: string,
  transition: Transition,
): Promise<void> {
  const project = await readProject(tx, id);
  const status = statusAfter(transition, await hasPurchases(tx, id));
  if (status === project.status) return;
  if (!allows(project.status, transition)) {
    throw new Refusal(`You cannot ${transition} a project that is ${project.status}.`);
  }
  await tx.db.update(projects).set({ status, updatedAt: tx.now }).where(eq(projects.id, id));
}

export async function copyProject(tx: Transaction, id: string, copyId: string): Promise<void> {
  const original = found([await readProjectEntry(tx, id)], 'project');
  await insertRecords(tx, copyOf(original, copyId, tx));
}

/** The schema deletes everything in it, and unlinks its copies. */
export async function deleteProject(tx: Transaction, id: string): Promise<void> {
  await tx.db.delete(projects).where(eq(projects.id, id));
}
