import type { PhotoRecord, Records } from '@/planning/records';
import { formatShortDay } from '@/planning/wording/dates';
import type { Kind } from './format';

const NOUNS: Record<Kind, string> = {
  projects: 'Project',
  materials: 'Material',
  quotes: 'Quote',
  batches: 'Purchase',
  lines: 'Purchase line',
  images: 'Image',
};

const LONGEST_NAME = 40;

/** A backup's lists, which may be malformed in any way. */
type Lists = Partial<Record<Kind, unknown>>;
type Fields = Record<string, unknown>;

const fieldsIn = (list: unknown): Fields[] => (Array.isArray(list) ? list.map(Object) : []);

function nameOf({ name, label, store, date }: Fields = {}): string | false {
  const known = name || label || store || date;
  return typeof known === 'string' && `“${known.slice(0, LONGEST_NAME)}”`;
}

/** Material 3 (“Grout”), or Image 1 (of “Grout”). */
export function describeRecord(lists: Lists, kind: Kind, index: number): string {
  const record = fieldsIn(lists[kind])[index];
  const owners =
    kind === 'images' ? [...fieldsIn(lists.materials), ...fieldsIn(lists.batches)] : [];
  const owner = nameOf(owners.find(({ id }) => id === record?.ownerId));
  const name = owner ? `of ${owner}` : nameOf(record);
  return `${NOUNS[kind]} ${index + 1}${name ? ` (${name})` : ''}`;
}

/** Says whose a photo is: A photo of Floor tiles, in Bathroom refit. */
export function describePhoto(
  { ownerType, ownerId }: PhotoRecord,
  { projects, materials, batches }: Records,
): string {
  const owners = ownerType === 'material' ? materials : batches;
  const owner = owners.find(({ id }) => id === ownerId);
  if (!owner) return 'A photo';
  const what =
    'name' in owner
      ? `A photo of ${owner.name}`
      : `A receipt of ${formatShortDay(owner.date)}${owner.store && ` from ${owner.store}`}`;
  return `${what}, in ${projects.find(({ id }) => id === owner.projectId)?.name}`;
}
