-- The cash flow report reads these for the whole months of a range, and daily_cash_totals for the partial ones.
CREATE TABLE monthly_cash_totals (
  company_id uuid NOT NULL REFERENCES companies,
  month date NOT NULL,
  direction text NOT NULL,
  ledger_category text NOT NULL,
  amount numeric(24, 2) NOT NULL,
  PRIMARY KEY (company_id, month, direction, ledger_category)
);
INSERT INTO monthly_cash_totals
SELECT company_id, date_trunc('month', date::timestamp)::date AS month, direction, ledger_category, sum(amount)
FROM daily_cash_totals
GROUP BY company_id, month, direction, ledger_category;

ALTER FUNCTION update_daily_cash_totals RENAME TO update_cash_totals;

-- The argument is 1 to add the transition table "changed_rows", or -1 to subtract it.
CREATE OR REPLACE FUNCTION update_cash_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH changes AS (
    SELECT company_id, date, direction, ledger_category, sum(amount) * TG_ARGV[0]::integer AS amount
    FROM changed_rows WHERE NOT is_deleted
    GROUP BY company_id, date, direction, ledger_category
  ), daily_totals AS (
    INSERT INTO daily_cash_totals (company_id, date, direction, ledger_category, amount)
    SELECT company_id, date, direction, ledger_category, amount FROM changes
    ON CONFLICT (company_id, date, direction, ledger_category)
    DO UPDATE SET amount = daily_cash_totals.amount + excluded.amount
  )
  INSERT INTO monthly_cash_totals (company_id, month, direction, ledger_category, amount)
  SELECT company_id, date_trunc('month', date::timestamp)::date AS month, direction, ledger_category, sum(amount)
  FROM changes
  GROUP BY company_id, month, direction, ledger_category
  ON CONFLICT (company_id, month, direction, ledger_category)
  DO UPDATE SET amount = monthly_cash_totals.amount + excluded.amount;
  RETURN NULL;
END;
$$;
