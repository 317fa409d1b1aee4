CREATE TABLE `tip_sets` (
	`ledger_id` text PRIMARY KEY NOT NULL,
	`locale` text NOT NULL,
	`summary` text NOT NULL,
	`has_enough_data` integer NOT NULL,
	`tips` text NOT NULL
);
