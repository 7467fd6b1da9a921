CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Not partial: the planner uses an expression's statistics only from a full index.
CREATE INDEX invoices_search ON invoices
  USING gin (number gin_trgm_ops, (recipient->>'name') gin_trgm_ops);

CREATE INDEX invoices_unpaid_by_date ON invoices (company_id, issue_date, position)
  WHERE settlement_status IN ('sent', 'partially_paid');
