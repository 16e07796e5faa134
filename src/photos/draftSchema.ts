import * as z from 'zod/mini';

// In a file of its own, so that a launch with no draft does not load the schema library.
export const draftSchema = z.object({
  projectId: z.string(),
  /** The open screens. The last one's params carry what was typed. */
  routes: z.array(z.object({ name: z.string(), params: z.optional(z.looseObject({})) })),
  /** The photo files that the form holds. */
  fileNames: z.array(z.string()),
});
