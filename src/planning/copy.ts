import { nameOfCopy } from './lifecycle';
import type { Project, ProjectEntry, Records } from './records';

/** A project under new ids: materials, quotes and material photos, but no purchases. */
export function copyOf(
  { project: original, materials }: ProjectEntry,
  copyId: string,
  { newId, now }: { newId: () => string; now: string },
): Records {
  const project: Project = {
    ...original,
    id: copyId,
    name: nameOfCopy(original.name),
    status: 'planning',
    createdAt: now,
    updatedAt: now,
    copiedFromId: original.id,
  };
  const copy: Records = {
    projects: [project],
    materials: [],
    quotes: [],
    batches: [],
    lines: [],
    images: [],
  };

  for (const { quotes, photos, ...material } of materials) {
    const materialId = newId();
    let selectedQuoteId: string | null = null;
    for (const quote of quotes) {
      const id = newId();
      if (quote.id === material.selectedQuoteId) selectedQuoteId = id;
      copy.quotes.push({ ...quote, id, materialId });
    }
    for (const photo of photos) {
      copy.images.push({ ...photo, id: newId(), ownerType: 'material', ownerId: materialId });
    }
    copy.materials.push({
      ...material,
      id: materialId,
      projectId: project.id,
      selectedQuoteId,
      // A leftover is used once.
      alreadyHave: null,
      isTicked: false,
      hasEnough: false,
    });
  }
  return copy;
}
