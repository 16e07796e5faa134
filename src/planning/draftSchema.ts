import * as z from 'zod/mini';
import { photo, photoOwner } from './schemas';

/** What the user was in the middle of. It stands apart, so that a launch with none loads no schema. */
export const unfinished = z.object({
  draft: z.nullable(
    z.object({
      kind: z.enum(['project', 'material', 'quote', 'purchase', 'return']),
      /** A new record has its id from the start, so that it is never saved twice. */
      id: z.string(),
      isNew: z.boolean(),
      projectId: z.string(),
      materialId: z.optional(z.string()),
      values: z.unknown(),
      photos: z.array(photo),
    }),
  ),
  picking: z.nullable(z.object({ owner: photoOwner, room: z.number() })),
});
