import type { output } from 'zod/mini';
import type * as schemas from './schemas';

export type Project = output<typeof schemas.projectRecord>;
export type Material = output<typeof schemas.materialRecord>;
export type Quote = output<typeof schemas.quoteRecord>;
export type Purchase = output<typeof schemas.purchaseRecord>;
export type Line = output<typeof schemas.lineRecord>;
export type PhotoRecord = output<typeof schemas.photoRecord>;
export type Photo = output<typeof schemas.photo>;
export type PhotoOwner = output<typeof schemas.photoOwner>;

export type ProjectInput = output<typeof schemas.projectFields>;
export type MaterialInput = output<typeof schemas.materialFields>;
export type QuoteInput = output<typeof schemas.quoteInput>;
export type LineInput = PurchaseInput['lines'][number];
export type PurchaseInput = output<typeof schemas.purchaseInput>;

/** Records of every kind, each list in order of entry. */
export interface Records {
  projects: Project[];
  materials: Material[];
  quotes: Quote[];
  batches: Purchase[];
  lines: Line[];
  images: PhotoRecord[];
}

/** How many records there are, of the kinds that a backup's preview shows. */
export type Counts = Record<'projects' | 'materials' | 'batches' | 'images', number>;

/** A material with what belongs to it. */
export interface MaterialEntry extends Material {
  quotes: Quote[];
  photos: Photo[];
}

/** A purchase with what belongs to it. */
export interface PurchaseEntry extends Purchase {
  lines: Line[];
  photos: Photo[];
}

/** A project with everything in it. */
export interface ProjectEntry {
  project: Project;
  materials: MaterialEntry[];
  purchases: PurchaseEntry[];
}
