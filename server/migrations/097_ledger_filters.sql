-- Stored in lower case, because ILIKE would convert every row that a search reads.
ALTER TABLE transactions
  DROP COLUMN search_text,
  ADD COLUMN search_text text GENERATED ALWAYS AS (
    lower(coalesce(description, '') || ' ' || coalesce(counterparty, ''))
  ) STORED;
CREATE INDEX transactions_by_text ON transactions USING gin (search_text gin_trgm_ops) WHERE NOT is_deleted;

CREATE INDEX transactions_by_direction ON transactions (company_id, direction, ledger_category, date, position)
  WHERE NOT is_deleted;
