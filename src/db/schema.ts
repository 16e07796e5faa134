import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import { PURCHASE_KINDS } from '@/planning/ledger';
import { STATUSES } from '@/planning/lifecycle';

/** `seq` is the order of entry. Unlike an implicit rowid, it survives VACUUM and table rebuilds. */
const identity = () => ({
  seq: integer('seq').primaryKey(),
  id: text('id').notNull().unique(),
});

const owner = (name: string, target: () => AnySQLiteColumn) =>
  text(name).notNull().references(target, { onDelete: 'cascade' });

const optionalLink = (name: string, target: () => AnySQLiteColumn) =>
  text(name).references(target, { onDelete: 'set null' });

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull().default(false);

export const projects = sqliteTable(
  'projects',
  {
    ...identity(),
    name: text('name').notNull(),
    currencyCode: text('currency_code').notNull(),
    budget: real('budget'),
    status: text('status', { enum: STATUSES }).notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    copiedFromId: optionalLink('copied_from_id', (): AnySQLiteColumn => projects.id),
  },
  (table) => [
    index('projects_copied_from').on(table.copiedFromId),
    check('project_name', sql`length(name) between 1 and 80`),
    check('project_currency', sql`currency_code glob '[A-Z][A-Z][A-Z]'`),
    check('project_budget', sql`budget >= 0`),
    check('project_status', sql`status in ('planning', 'purchasing', 'completed', 'archived')`),
  ],
);

export const materials = sqliteTable(
  'materials',
  {
    ...identity(),
    projectId: owner('project_id', () => projects.id),
    name: text('name').notNull(),
    requiredQty: real('required_qty').notNull(),
    unit: text('unit').notNull(),
    wastePct: real('waste_pct').notNull(),
    selectedQuoteId: optionalLink('selected_quote_id', (): AnySQLiteColumn => quotes.id),
    notes: text('notes').notNull(),
    sortOrder: integer('sort_order').notNull(),
    requiredSum: text('required_sum'),
    alreadyHave: real('already_have'),
    isTicked: flag('is_ticked'),
    hasEnough: flag('has_enough'),
  },
  (table) => [
    index('materials_project').on(table.projectId, table.sortOrder),
    index('materials_selected_quote').on(table.selectedQuoteId),
    check('material_name', sql`length(name) between 1 and 80`),
    check('material_quantity', sql`required_qty > 0`),
    check('material_unit', sql`length(unit) between 1 and 12`),
    check('material_waste', sql`waste_pct between 0 and 100`),
    check('material_already_have', sql`already_have >= 0`),
  ],
);

export const quotes = sqliteTable(
  'quotes',
  {
    ...identity(),
    materialId: owner('material_id', () => materials.id),
    label: text('label').notNull(),
    packSize: real('pack_size').notNull(),
    packPrice: real('pack_price').notNull(),
    note: text('note').notNull(),
  },
  (table) => [
    index('quotes_material').on(table.materialId),
    check('quote_label', sql`length(label) between 1 and 60`),
    check('quote_size', sql`pack_size > 0`),
    check('quote_price', sql`pack_price >= 0`),
  ],
);

export const purchases = sqliteTable(
  'batches',
  {
    ...identity(),
    projectId: owner('project_id', () => projects.id),
    date: text('date').notNull(),
    store: text('store').notNull(),
    amountPaid: real('amount_paid').notNull(),
    note: text('note').notNull(),
    kind: text('kind', { enum: PURCHASE_KINDS }).notNull().default('purchase'),
  },
  (table) => [
    index('batches_project').on(table.projectId),
    check('batch_date', sql`date glob '[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]'`),
    check('batch_amount', sql`amount_paid >= 0`),
    check('batch_kind', sql`kind in ('purchase', 'return')`),
  ],
);

export const lines = sqliteTable(
  'lines',
  {
    ...identity(),
    batchId: owner('batch_id', () => purchases.id),
    // No cascade: a material that was bought goes only with its whole project.
    materialId: text('material_id')
      .notNull()
      .references(() => materials.id),
    quoteId: optionalLink('quote_id', () => quotes.id),
    packsBought: integer('packs_bought').notNull(),
    packSize: real('pack_size').notNull(),
    linePrice: real('line_price'),
  },
  (table) => [
    index('lines_batch').on(table.batchId),
    index('lines_material').on(table.materialId),
    index('lines_quote').on(table.quoteId),
    check('line_packs', sql`packs_bought >= 1`),
    check('line_size', sql`pack_size > 0`),
    check('line_price', sql`line_price >= 0`),
  ],
);

/** The owner's id again, where the owner is of this type, so that a foreign key can hold it. */
const ownerOfType = (type: string, target: () => AnySQLiteColumn) =>
  text(`${type}_id`)
    .generatedAlwaysAs(sql.raw(`case owner_type when '${type}' then owner_id end`), {
      mode: 'stored',
    })
    .references(target, { onDelete: 'cascade' });

export const photos = sqliteTable(
  'images',
  {
    ...identity(),
    ownerType: text('owner_type', { enum: ['material', 'batch'] }).notNull(),
    ownerId: text('owner_id').notNull(),
    fileName: text('file_name').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    createdAt: text('created_at').notNull(),
    materialId: ownerOfType('material', () => materials.id),
    batchId: ownerOfType('batch', () => purchases.id),
  },
  (table) => [
    index('images_material').on(table.materialId),
    index('images_batch').on(table.batchId),
    check('image_owner', sql`owner_type in ('material', 'batch')`),
    check('image_size', sql`width > 0 and height > 0`),
  ],
);

export const snapshots = sqliteTable(
  'snapshots',
  {
    id: text('id').primaryKey(),
    createdAt: text('created_at').notNull(),
    // Unique, as only the latest snapshot is kept.
    reason: text('reason', { enum: ['pre-restore'] })
      .notNull()
      .unique(),
    filePath: text('file_path').notNull(),
  },
  () => [check('snapshot_reason', sql`reason = 'pre-restore'`)],
);

/** At most one row. It tells of this phone, so it is in no backup. */
export const lastExport = sqliteTable('last_export', {
  exportedAt: text('exported_at').notNull(),
});
