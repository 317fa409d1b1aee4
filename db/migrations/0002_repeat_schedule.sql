ALTER TABLE `repeat_rules` ADD `anchor_day` text;--> statement-breakpoint
CREATE INDEX `entries_by_repeat_rule` ON `entries` (`repeat_rule_id`,`occurred_at`) WHERE repeat_rule_id is not null;