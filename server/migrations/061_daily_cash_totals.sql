-- journal_balances holds only the net change of cash; the cash flow report needs each direction.
CREATE TABLE daily_cash_totals (
  company_id uuid NOT NULL REFERENCES companies,
  date date NOT NULL,
  direction text NOT NULL,
  ledger_category text NOT NULL,
  amount numeric(24, 2) NOT NULL,
  PRIMARY KEY (company_id, date, direction, ledger_category)
);

-- The argument is 1 to add the transition table "changed_rows", or -1 to subtract it.
CREATE FUNCTION update_daily_cash_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_cash_totals (company_id, date, direction, ledger_category, amount)
  SELECT company_id, date, direction, ledger_category, sum(amount) * TG_ARGV[0]::integer
  FROM changed_rows WHERE NOT is_deleted
  GROUP BY company_id, date, direction, ledger_category
  ON CONFLICT (company_id, date, direction, ledger_category)
  DO UPDATE SET amount = daily_cash_totals.amount + excluded.amount;
  RETURN NULL;
END;
$$;
CREATE TRIGGER add_inserted_rows AFTER INSERT ON transactions REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_daily_cash_totals('1');
CREATE TRIGGER add_updated_rows AFTER UPDATE ON transactions REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_daily_cash_totals('1');
CREATE TRIGGER subtract_replaced_rows AFTER UPDATE ON transactions REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_daily_cash_totals('-1');
