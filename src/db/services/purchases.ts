import { and, eq, ne, or } from 'drizzle-orm';
import type { LineInput, PurchaseInput } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { checked, lineFields, purchaseFields } from '@/planning/schemas';
import type { Reader, Transaction } from '../database';
import { insertRows } from '../rows';
import { lines, materials, projects, purchases, quotes } from '../schema';
import { beginChange, found } from './guards';

/** A project's purchases, or just the one with this id. */
const purchasesIn = (projectId: string, id?: string) =>
  and(eq(purchases.projectId, projectId), id === undefined ? undefined : eq(purchases.id, id));

export async function hasPurchases({ db }: Reader, projectId: string): Promise<boolean> {
  const rows = await db
    .select({ id: purchases.id })
    .from(purchases)
    .where(purchasesIn(projectId))
    .limit(1);
  return rows.length > 0;
}

async function replaceLines(
  tx: Transaction,
  projectId: string,
  batchId: string,
  inputs: LineInput[],
): Promise<void> {
  const rows = inputs.map((input) => ({ ...checked(lineFields, input), id: tx.newId(), batchId }));
  await tx.db.delete(lines).where(eq(lines.batchId, batchId));
  await insertRows(tx, lines, rows);

  // Foreign keys prove that the material and the quote exist, but not whose they are.
  const [stray] = await tx.db
    .select({ id: lines.id })
    .from(lines)
    .innerJoin(materials, eq(materials.id, lines.materialId))
    .leftJoin(quotes, eq(quotes.id, lines.quoteId))
    .where(
      and(
        eq(lines.batchId, batchId),
        or(ne(materials.projectId, projectId), ne(quotes.materialId, lines.materialId)),
      ),
    );
  if (stray) throw new Refusal('A line uses a material or a quote that does not belong here.');
}

/** Updates the purchase with this id, or adds it. */
export async function savePurchase(
  tx: Transaction,
  projectId: string,
  id: string,
  input: PurchaseInput,
): Promise<void> {
  const fields = checked(purchaseFields, input);
  const { status } = await beginChange(tx, projectId);
  if (status === 'planning') {
    await tx.db.update(projects).set({ status: 'purchasing' }).where(eq(projects.id, projectId));
  }
  found(
    await tx.db
      .insert(purchases)
      .values({ ...fields, id, projectId })
      .onConflictDoUpdate({ target: purchases.id, set: fields, setWhere: purchasesIn(projectId) })
      .returning({ id: purchases.id }),
    'purchase',
  );
  await replaceLines(tx, projectId, id, input.lines);
}

export async function deletePurchase(
  tx: Transaction,
  projectId: string,
  id: string,
): Promise<void> {
  await beginChange(tx, projectId);
  await tx.db.delete(purchases).where(purchasesIn(projectId, id));
  if (!(await hasPurchases(tx, projectId))) {
    await tx.db.update(projects).set({ status: 'planning' }).where(eq(projects.id, projectId));
  }
}
