-- Keeps day_totals equal to the sums of undeleted entries. The first ten characters of occurred_at are the local day.
CREATE TRIGGER add_inserted_entry AFTER INSERT ON entries WHEN new.deleted_at IS NULL
BEGIN
  INSERT INTO day_totals (ledger_id, day, income_minor, expense_minor, entry_count, logged_count)
  VALUES (
    new.ledger_id, substr(new.occurred_at, 1, 10),
    iif(new.type = 'income', new.amount_minor, 0), iif(new.type = 'expense', new.amount_minor, 0),
    1, NOT new.is_automatic
  )
  ON CONFLICT DO UPDATE SET
    income_minor = income_minor + excluded.income_minor,
    expense_minor = expense_minor + excluded.expense_minor,
    entry_count = entry_count + 1,
    logged_count = logged_count + excluded.logged_count;
END;
--> statement-breakpoint
CREATE TRIGGER subtract_deleted_entry AFTER DELETE ON entries WHEN old.deleted_at IS NULL
BEGIN
  UPDATE day_totals SET
    income_minor = income_minor - iif(old.type = 'income', old.amount_minor, 0),
    expense_minor = expense_minor - iif(old.type = 'expense', old.amount_minor, 0),
    entry_count = entry_count - 1,
    logged_count = logged_count - (NOT old.is_automatic)
  WHERE ledger_id = old.ledger_id AND day = substr(old.occurred_at, 1, 10);
END;
--> statement-breakpoint
CREATE TRIGGER replace_updated_entry AFTER UPDATE ON entries
BEGIN
  INSERT INTO day_totals (ledger_id, day, income_minor, expense_minor, entry_count, logged_count)
  SELECT
    old.ledger_id, substr(old.occurred_at, 1, 10),
    -iif(old.type = 'income', old.amount_minor, 0), -iif(old.type = 'expense', old.amount_minor, 0),
    -1, -(NOT old.is_automatic)
  WHERE old.deleted_at IS NULL
  UNION ALL
  SELECT
    new.ledger_id, substr(new.occurred_at, 1, 10),
    iif(new.type = 'income', new.amount_minor, 0), iif(new.type = 'expense', new.amount_minor, 0),
    1, NOT new.is_automatic
  WHERE new.deleted_at IS NULL
  ON CONFLICT DO UPDATE SET
    income_minor = income_minor + excluded.income_minor,
    expense_minor = expense_minor + excluded.expense_minor,
    entry_count = entry_count + excluded.entry_count,
    logged_count = logged_count + excluded.logged_count;
END;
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
