import { relations } from 'drizzle-orm';
import { lines, materials, photos, projects, purchases, quotes } from './schema';

/** The tables, and how their rows nest when a project is read whole. */
export const relationalSchema = {
  projects,
  materials,
  quotes,
  purchases,
  lines,
  photos,
  ofProjects: relations(projects, ({ many }) => ({
    materials: many(materials),
    purchases: many(purchases),
  })),
  ofMaterials: relations(materials, ({ one, many }) => ({
    project: one(projects, { fields: [materials.projectId], references: [projects.id] }),
    quotes: many(quotes),
    photos: many(photos),
  })),
  ofQuotes: relations(quotes, ({ one }) => ({
    material: one(materials, { fields: [quotes.materialId], references: [materials.id] }),
  })),
  ofPurchases: relations(purchases, ({ one, many }) => ({
    project: one(projects, { fields: [purchases.projectId], references: [projects.id] }),
    lines: many(lines),
    photos: many(photos),
  })),
  ofLines: relations(lines, ({ one }) => ({
    purchase: one(purchases, { fields: [lines.batchId], references: [purchases.id] }),
  })),
  ofPhotos: relations(photos, ({ one }) => ({
    material: one(materials, { fields: [photos.materialId], references: [materials.id] }),
    purchase: one(purchases, { fields: [photos.batchId], references: [purchases.id] }),
  })),
};
