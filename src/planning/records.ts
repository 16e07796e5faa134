import type { InferOutput } from 'valibot';
import type * as schemas from './schemas';

export type Project = InferOutput<typeof schemas.projectRecord>;
export type Material = InferOutput<typeof schemas.materialRecord>;
export type Quote = InferOutput<typeof schemas.quoteRecord>;
export type Purchase = InferOutput<typeof schemas.purchaseRecord>;
export type Line = InferOutput<typeof schemas.lineRecord>;
export type PhotoRecord = InferOutput<typeof schemas.photoRecord>;
export type Photo = InferOutput<typeof schemas.photo>;
export type PhotoOwner = InferOutput<typeof schemas.photoOwner>;

export type ProjectInput = InferOutput<typeof schemas.projectFields>;
export type MaterialInput = InferOutput<typeof schemas.materialFields>;
export type QuoteInput = InferOutput<typeof schemas.quoteInput>;
export type LineInput = PurchaseInput['lines'][number];
export type PurchaseInput = InferOutput<typeof schemas.purchaseInput>;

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
