CREATE TABLE `attachments` (
	`key` text PRIMARY KEY NOT NULL,
	`is_uploaded` integer NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_by_upload_state` ON `attachments` (`is_uploaded`);--> statement-breakpoint
CREATE TABLE `day_totals` (
	`ledger_id` text NOT NULL,
	`day` text NOT NULL,
	`income_minor` integer NOT NULL,
	`expense_minor` integer NOT NULL,
	`entry_count` integer NOT NULL,
	`logged_count` integer NOT NULL,
	PRIMARY KEY(`ledger_id`, `day`)
);
--> statement-breakpoint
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
CREATE INDEX `drafts_by_batch` ON `drafts` (`batch_id`,`row_index`);--> statement-breakpoint
CREATE TABLE `month_category_totals` (
	`ledger_id` text NOT NULL,
	`month` text NOT NULL,
	`category_id` text NOT NULL,
	`type` text NOT NULL,
	`total_minor` integer NOT NULL,
	PRIMARY KEY(`ledger_id`, `month`, `category_id`, `type`)
);
--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`ledger_id` text NOT NULL,
	`month` text NOT NULL,
	`total_limit_minor` integer
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`ledger_id` text NOT NULL,
	`type` text NOT NULL,
	`name` text,
	`default_key` text,
	`icon` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `category_limits` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`ledger_id` text NOT NULL,
	`budget_id` text NOT NULL,
	`category_id` text NOT NULL,
	`limit_minor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`ledger_id` text NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`category_id` text NOT NULL,
	`note` text NOT NULL,
	`occurred_at` text NOT NULL,
	`source` text NOT NULL,
	`attachment_key` text,
	`repeat_rule_id` text,
	`is_automatic` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_by_time` ON `entries` (`ledger_id`,`occurred_at`,`id`,`type`,`category_id`,`amount_minor`,`deleted_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `entries_by_category` ON `entries` (`category_id`,`occurred_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `entries_by_attachment` ON `entries` (`attachment_key`) WHERE attachment_key is not null;--> statement-breakpoint
CREATE INDEX `entries_by_deletion` ON `entries` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `entries_by_repeat_rule` ON `entries` (`repeat_rule_id`,`occurred_at`) WHERE repeat_rule_id is not null;--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`ledger_id` text NOT NULL,
	`name` text NOT NULL,
	`target_minor` integer NOT NULL,
	`start_minor` integer NOT NULL,
	`start_date` text NOT NULL,
	`deadline` text NOT NULL,
	`background_id` text NOT NULL,
	`pauses` text NOT NULL,
	`completed_on` text,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ledgers` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`is_default` integer NOT NULL,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `repeat_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`ledger_id` text NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`category_id` text NOT NULL,
	`note` text NOT NULL,
	`frequency` text NOT NULL,
	`starts_at` text NOT NULL,
	`anchor_day` text,
	`end_day` text
);
--> statement-breakpoint
CREATE TABLE `raw_records` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`data` text,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`rejection` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_by_record` ON `sync_queue` (`kind`,`record_id`);--> statement-breakpoint
CREATE INDEX `sync_queue_rejected` ON `sync_queue` (`sequence`) WHERE rejection is not null;--> statement-breakpoint
CREATE TABLE `sync_state` (
	`user_id` text PRIMARY KEY NOT NULL,
	`email` text,
	`cursor` text NOT NULL,
	`clock_offset_ms` integer NOT NULL,
	`clock_measured_at` integer,
	`last_sync_at` integer,
	`unsynced_ledger_id` text
);
--> statement-breakpoint
CREATE TABLE `unverified_edits` (
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`edited_at` integer NOT NULL,
	`replaced_stamp` integer NOT NULL,
	PRIMARY KEY(`kind`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `tip_sets` (
	`ledger_id` text PRIMARY KEY NOT NULL,
	`locale` text NOT NULL,
	`summary` text NOT NULL,
	`has_enough_data` integer NOT NULL,
	`tips` text NOT NULL
);
