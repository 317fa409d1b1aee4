CREATE TABLE `raw_records` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`data` text,
	PRIMARY KEY(`kind`, `id`)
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
CREATE TABLE `__new_sync_queue` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`rejection` text
);
--> statement-breakpoint
INSERT INTO `__new_sync_queue`("kind", "record_id") SELECT "kind", "record_id" FROM `sync_queue`;--> statement-breakpoint
DROP TABLE `sync_queue`;--> statement-breakpoint
ALTER TABLE `__new_sync_queue` RENAME TO `sync_queue`;--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_by_record` ON `sync_queue` (`kind`,`record_id`);--> statement-breakpoint
ALTER TABLE `sync_state` ADD `email` text;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `clock_measured_at` integer;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `unsynced_ledger_id` text;--> statement-breakpoint
CREATE INDEX `entries_by_deletion` ON `entries` (`deleted_at`) WHERE deleted_at is not null;