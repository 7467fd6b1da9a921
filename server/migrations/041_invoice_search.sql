CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE INDEX invoices_search ON invoices
  USING gin (number gin_trgm_ops, (recipient->>'name') gin_trgm_ops) WHERE NOT is_deleted;
