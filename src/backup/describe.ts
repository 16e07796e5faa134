import { formatShortDay } from '@/planning/days';
import type { Image, Records } from '@/planning/records';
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

/** Names a record that may be malformed: Material 3 (“Grout”). */
export function describeRecord(kind: Kind, index: number, record: unknown): string {
  const { name, label, store, date }: Record<string, unknown> = Object(record);
  const known = name || label || store || date;
  return `${NOUNS[kind]} ${index + 1}${typeof known === 'string' ? ` (“${known.slice(0, LONGEST_NAME)}”)` : ''}`;
}

/** Says whose an image is: A photo of Floor tiles, in Bathroom refit. */
export function describeImage(
  { ownerType, ownerId }: Image,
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
