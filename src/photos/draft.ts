import * as z from 'zod/mini';
import type { Folder } from '@/device/files';

/** What brings the user back to where they were, should Android end the app while a picker is open. */
export interface Draft {
  projectId: string;
  /** The open screens. The last one's params carry what was typed. */
  routes: { name: string; params?: object }[];
  /** The photo files that the form holds. */
  fileNames: string[];
}

const FILE = 'form.json';

export const keepDraft = (folder: Folder, draft: Draft): Promise<void> =>
  folder.write(FILE, JSON.stringify(draft), 'utf8');

export const dropDraft = (folder: Folder): Promise<void> => folder.remove(FILE);

export async function readDraft(folder: Folder): Promise<Draft | null> {
  if ((await folder.size(FILE)) === null) return null;
  const text = await folder.readText(FILE);
  // Built here, so that a launch with no draft does not load the schema library.
  const schema = z.object({
    projectId: z.string(),
    routes: z.array(z.object({ name: z.string(), params: z.optional(z.looseObject({})) })),
    fileNames: z.array(z.string()),
  });
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // Cut off as it was written, so the picker never opened.
    return null;
  }
}
