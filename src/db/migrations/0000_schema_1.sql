CREATE TABLE `batches` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`date` text NOT NULL,
	`store` text NOT NULL,
	`amount_paid` real NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "batch_date" CHECK(date glob '[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]'),
	CONSTRAINT "batch_amount" CHECK(amount_paid >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `batches_id_unique` ON `batches` (`id`);--> statement-breakpoint
CREATE INDEX `batches_project` ON `batches` (`project_id`);--> statement-breakpoint
CREATE TABLE `images` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`file_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`created_at` text NOT NULL,
	`material_id` text GENERATED ALWAYS AS (case owner_type when 'material' then owner_id end) STORED,
	`batch_id` text GENERATED ALWAYS AS (case owner_type when 'batch' then owner_id end) STORED,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "image_owner" CHECK(owner_type in ('material', 'batch')),
	CONSTRAINT "image_size" CHECK(width > 0 and height > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `images_id_unique` ON `images` (`id`);--> statement-breakpoint
CREATE INDEX `images_material` ON `images` (`material_id`);--> statement-breakpoint
CREATE INDEX `images_batch` ON `images` (`batch_id`);--> statement-breakpoint
CREATE TABLE `lines` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`batch_id` text NOT NULL,
	`material_id` text NOT NULL,
	`quote_id` text,
	`packs_bought` integer NOT NULL,
	`pack_size` real NOT NULL,
	`line_price` real,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "line_packs" CHECK(packs_bought >= 1),
	CONSTRAINT "line_size" CHECK(pack_size > 0),
	CONSTRAINT "line_price" CHECK(line_price >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `lines_id_unique` ON `lines` (`id`);--> statement-breakpoint
CREATE INDEX `lines_batch` ON `lines` (`batch_id`);--> statement-breakpoint
CREATE INDEX `lines_material` ON `lines` (`material_id`);--> statement-breakpoint
CREATE INDEX `lines_quote` ON `lines` (`quote_id`);--> statement-breakpoint
CREATE TABLE `materials` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`required_qty` real NOT NULL,
	`unit` text NOT NULL,
	`waste_pct` real NOT NULL,
	`selected_quote_id` text,
	`notes` text NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`selected_quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "material_name" CHECK(length(name) between 1 and 80),
	CONSTRAINT "material_quantity" CHECK(required_qty > 0),
	CONSTRAINT "material_unit" CHECK(length(unit) between 1 and 12),
	CONSTRAINT "material_waste" CHECK(waste_pct between 0 and 100)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `materials_id_unique` ON `materials` (`id`);--> statement-breakpoint
CREATE INDEX `materials_project` ON `materials` (`project_id`,`sort_order`);--> statement-breakpoint
CREATE INDEX `materials_selected_quote` ON `materials` (`selected_quote_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`currency_code` text NOT NULL,
	`budget` real,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`copied_from_id` text,
	FOREIGN KEY (`copied_from_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "project_name" CHECK(length(name) between 1 and 80),
	CONSTRAINT "project_currency" CHECK(currency_code glob '[A-Z][A-Z][A-Z]'),
	CONSTRAINT "project_budget" CHECK(budget >= 0),
	CONSTRAINT "project_status" CHECK(status in ('planning', 'purchasing', 'completed', 'archived'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_id_unique` ON `projects` (`id`);--> statement-breakpoint
CREATE INDEX `projects_copied_from` ON `projects` (`copied_from_id`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`material_id` text NOT NULL,
	`label` text NOT NULL,
	`pack_size` real NOT NULL,
	`pack_price` real NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "quote_label" CHECK(length(label) between 1 and 60),
	CONSTRAINT "quote_size" CHECK(pack_size > 0),
	CONSTRAINT "quote_price" CHECK(pack_price >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `quotes_id_unique` ON `quotes` (`id`);--> statement-breakpoint
CREATE INDEX `quotes_material` ON `quotes` (`material_id`);--> statement-breakpoint
CREATE TABLE `snapshots` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`reason` text NOT NULL,
	`file_path` text NOT NULL,
	CONSTRAINT "snapshot_reason" CHECK(reason = 'pre-restore')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `snapshots_reason_unique` ON `snapshots` (`reason`);