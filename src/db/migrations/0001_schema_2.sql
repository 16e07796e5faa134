ALTER TABLE `materials` ADD `required_sum` text;
ALTER TABLE `materials` ADD `already_have` real CONSTRAINT "material_already_have" CHECK(already_have >= 0);
ALTER TABLE `materials` ADD `is_ticked` integer DEFAULT 0 NOT NULL;
ALTER TABLE `materials` ADD `has_enough` integer DEFAULT 0 NOT NULL;
ALTER TABLE `batches` ADD `kind` text DEFAULT 'purchase' NOT NULL CONSTRAINT "batch_kind" CHECK(kind in ('purchase', 'return'));
CREATE TABLE `last_export` (
	`exported_at` text NOT NULL
);
