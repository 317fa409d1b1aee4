CREATE TABLE `month_category_totals` (
	`ledger_id` text NOT NULL,
	`month` text NOT NULL,
	`category_id` text NOT NULL,
	`type` text NOT NULL,
	`total_minor` integer NOT NULL,
	PRIMARY KEY(`ledger_id`, `month`, `category_id`, `type`)
);
--> statement-breakpoint
INSERT INTO month_category_totals (ledger_id, month, category_id, type, total_minor)
SELECT ledger_id, substr(occurred_at, 1, 7) AS month, category_id, type, sum(amount_minor)
FROM entries WHERE deleted_at IS NULL
GROUP BY ledger_id, month, category_id, type;
--> statement-breakpoint
-- Keeps month_category_totals equal to the sums of undeleted entries.
CREATE TRIGGER add_inserted_entry_to_month AFTER INSERT ON entries WHEN new.deleted_at IS NULL
BEGIN
  INSERT INTO month_category_totals (ledger_id, month, category_id, type, total_minor)
  VALUES (new.ledger_id, substr(new.occurred_at, 1, 7), new.category_id, new.type, new.amount_minor)
  ON CONFLICT DO UPDATE SET total_minor = total_minor + excluded.total_minor;
END;
--> statement-breakpoint
CREATE TRIGGER subtract_deleted_entry_from_month AFTER DELETE ON entries WHEN old.deleted_at IS NULL
BEGIN
  UPDATE month_category_totals SET total_minor = total_minor - old.amount_minor
  WHERE ledger_id = old.ledger_id AND month = substr(old.occurred_at, 1, 7)
    AND category_id = old.category_id AND type = old.type;
END;
--> statement-breakpoint
CREATE TRIGGER replace_updated_entry_in_month AFTER UPDATE ON entries
BEGIN
  INSERT INTO month_category_totals (ledger_id, month, category_id, type, total_minor)
  SELECT old.ledger_id, substr(old.occurred_at, 1, 7), old.category_id, old.type, -old.amount_minor
  WHERE old.deleted_at IS NULL
  UNION ALL
  SELECT new.ledger_id, substr(new.occurred_at, 1, 7), new.category_id, new.type, new.amount_minor
  WHERE new.deleted_at IS NULL
  ON CONFLICT DO UPDATE SET total_minor = total_minor + excluded.total_minor;
END;
