/** The lists of a backup or a snapshot, not checked yet. */
type Lists = Record<string, unknown>;

/** What is no list of records is left as it is, for the reader to refuse. */
const withFields = (list: unknown, fields: object) =>
  Array.isArray(list)
    ? list.map((record: unknown) =>
        record && typeof record === 'object' ? { ...record, ...fields } : record,
      )
    : list;

/** The step at index n does to the records of schema n + 1 what the next migration does to their tables. */
const UPGRADES: readonly ((lists: Lists) => Lists)[] = [
  (lists) => ({
    ...lists,
    materials: withFields(lists.materials, {
      requiredSum: null,
      alreadyHave: null,
      isTicked: false,
      hasEnough: false,
    }),
    batches: withFields(lists.batches, { kind: 'purchase' }),
  }),
];

/** Brings records that were written in this schema up to the present one. */
export const upgrade = (lists: Lists, schema: number): Lists =>
  UPGRADES.slice(schema - 1).reduce((current, step) => step(current), lists);
