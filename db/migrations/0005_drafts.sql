CREATE TABLE `draft_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`ledger_id` text NOT NULL,
	`source` text NOT NULL,
	`created_at` text NOT NULL,
	`file_name` text,
	`transcript` text,
	`assumed_date_order` text,
	`skipped_count` integer NOT NULL,
	`photo_key` text,
	`skipped_rows` text NOT NULL,
	`photo_bytes` blob
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`row_index` integer NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`original_amount_minor` integer NOT NULL,
	`original_currency` text NOT NULL,
	`occurred_at` text NOT NULL,
	`alternative_occurred_at` text,
	`note` text NOT NULL,
	`category_id` text,
	`warnings` text NOT NULL,
	`is_transfer` integer NOT NULL,
	`selection_override` integer
);
--> statement-breakpoint
CREATE INDEX `drafts_by_batch` ON `drafts` (`batch_id`,`row_index`);