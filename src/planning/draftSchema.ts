import * as v from 'valibot';
import { PURCHASE_KINDS } from './ledger';
import { photo, photoOwner } from './schemas';

/** What the user was in the middle of. It stands apart, so that a launch with none loads no schema. */
export const unfinished = v.object({
  draft: v.nullable(
    v.object({
      kind: v.picklist(['project', 'material', 'quote', ...PURCHASE_KINDS]),
      /** A new record has its id from the start, so that it is never saved twice. */
      id: v.string(),
      isNew: v.boolean(),
      projectId: v.string(),
      materialId: v.optional(v.string()),
      returnOf: v.optional(v.string()),
      values: v.unknown(),
      photos: v.array(photo),
    }),
  ),
  picking: v.nullable(v.object({ owner: photoOwner, room: v.number() })),
});
