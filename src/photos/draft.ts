import type { output } from 'zod/mini';
import type { Folder } from '@/device/files';
import { draftSchema } from './draftSchema';

/** What brings the user back to where they were, should Android end the app while a picker is open. */
export type Draft = output<typeof draftSchema>;

const FILE = 'form.json';

export const keepDraft = (folder: Folder, draft: Draft): Promise<void> =>
  folder.write(FILE, JSON.stringify(draft), 'utf8');

export const dropDraft = (folder: Folder): Promise<void> => folder.remove(FILE);

export async function readDraft(folder: Folder): Promise<Draft | null> {
  if ((await folder.size(FILE)) === null) return null;
  const text = await folder.readText(FILE);
  try {
    return draftSchema.parse(JSON.parse(text));
  } catch {
    // Cut off as it was written, so the picker never opened.
    return null;
  }
}
