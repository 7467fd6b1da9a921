CREATE EXTENSION IF NOT EXISTS pg_trgm;

ALTER TABLE transactions
  -- The category under which the ledger and the cash flow report list a transaction.
  ADD COLUMN ledger_category text GENERATED ALWAYS AS (
    CASE WHEN source = 'tax_payment' THEN 'tax' ELSE category END
  ) STORED,
  ADD COLUMN search_text text GENERATED ALWAYS AS (
    coalesce(description, '') || ' ' || coalesce(counterparty, '')
  ) STORED;

CREATE INDEX transactions_by_category ON transactions (company_id, ledger_category, date, position) WHERE NOT is_deleted;
CREATE INDEX transactions_by_amount ON transactions (company_id, amount) WHERE NOT is_deleted;
CREATE INDEX transactions_by_text ON transactions USING gin (search_text gin_trgm_ops) WHERE NOT is_deleted;
CREATE INDEX journal_lines_by_account ON journal_lines (company_id, account, date, id);
