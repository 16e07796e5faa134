import { eq } from 'drizzle-orm';
import { copyOf } from '@/planning/copy';
import { allows, statusAfter, type Transition } from '@/planning/lifecycle';
import type { Project, ProjectEntry, ProjectInput } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { checked, projectFields } from '@/planning/schemas';
import { columns } from '../columns';
import type { Reader, Transaction } from '../database';
import { projects } from '../schema';
import { beginChange, found } from './guards';
import { readMaterials } from './materials';
import { hasPurchases, readBatches } from './purchases';
import { insertRecords } from './records';

/** In order of entry. */
export async function readProjects({ db }: Reader): Promise<Project[]> {
  return db.select(columns.projects).from(projects).orderBy(projects.seq);
}

export async function readProject({ db }: Reader, id: string): Promise<Project> {
  return found(
    await db.select(columns.projects).from(projects).where(eq(projects.id, id)),
    'project',
  );
}

export async function readProjectEntry(reader: Reader, id: string): Promise<ProjectEntry> {
  const project = await readProject(reader, id);
  const [materials, purchases] = await Promise.all([
    readMaterials(reader, id),
    readBatches(reader, id),
  ]);
  return { project, materials, purchases };
}

export async function createProject(tx: Transaction, input: ProjectInput): Promise<string> {
  const id = tx.newId();
  await tx.db.insert(projects).values({
    ...checked(projectFields, input),
    id,
    status: 'planning',
    createdAt: tx.now,
    updatedAt: tx.now,
  });
  return id;
}

export async function updateProject(
  tx: Transaction,
  id: string,
  input: ProjectInput,
): Promise<void> {
  const fields = checked(projectFields, input);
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

/** Returns the id of the copy. */
export async function copyProject(tx: Transaction, id: string): Promise<string> {
  const copy = copyOf(await readProject(tx, id), await readMaterials(tx, id), tx);
  await insertRecords(tx, copy);
  return copy.projects[0].id;
}

/** The schema deletes everything in it, and unlinks its copies. */
export async function deleteProject(tx: Transaction, id: string): Promise<void> {
  await tx.db.delete(projects).where(eq(projects.id, id));
}
