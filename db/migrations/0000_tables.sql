CREATE TABLE `attachments` (
	`key` text PRIMARY KEY NOT NULL,
	`is_uploaded` integer NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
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
CREATE INDEX `entries_by_attachment` ON `entries` (`attachment_key`) WHERE attachment_key is not null;--> statement-breakpoint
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
	`end_day` text
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`kind`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`user_id` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`clock_offset_ms` integer NOT NULL,
	`last_sync_at` integer
);
