import { and, eq } from 'drizzle-orm';
import type { Material, QuoteInput } from '@/planning/records';
import { checked, quoteFields } from '@/planning/schemas';
import type { Transaction } from '../database';
import { materials, quotes } from '../schema';
import { beginChange, found } from './guards';
import { materialsOf } from './materials';

type MaterialKey = Pick<Material, 'id' | 'projectId'>;

const quoteOf = (material: MaterialKey, id: string) =>
  and(eq(quotes.materialId, material.id), eq(quotes.id, id));

async function beginQuoteChange(tx: Transaction, { id, projectId }: MaterialKey): Promise<void> {
  await beginChange(tx, projectId);
  found(
    await tx.db.select({ id: materials.id }).from(materials).where(materialsOf(projectId, id)),
    'material',
  );
}

/** Updates the quote with this id, or adds it. */
export async function saveQuote(
  tx: Transaction,
  material: MaterialKey,
  id: string,
  input: QuoteInput,
): Promise<void> {
  const fields = checked(quoteFields, input);
  await beginQuoteChange(tx, material);
  found(
    await tx.db
      .insert(quotes)
      .values({ ...fields, id, materialId: material.id })
      .onConflictDoUpdate({ target: quotes.id, set: fields, setWhere: quoteOf(material, id) })
      .returning({ id: quotes.id }),
    'quote',
  );
}

/** Null clears the selection. */
export async function selectQuote(
  tx: Transaction,
  material: MaterialKey,
  id: string | null,
): Promise<void> {
  await beginQuoteChange(tx, material);
  if (id !== null) {
    found(await tx.db.select({ id: quotes.id }).from(quotes).where(quoteOf(material, id)), 'quote');
  }
  await tx.db.update(materials).set({ selectedQuoteId: id }).where(eq(materials.id, material.id));
}

/** The schema clears a selection of it, and keeps its purchase lines with their own pack size. */
export async function deleteQuote(
  tx: Transaction,
  material: MaterialKey,
  id: string,
): Promise<void> {
  await beginQuoteChange(tx, material);
  await tx.db.delete(quotes).where(quoteOf(material, id));
}
