CREATE TABLE tax_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  tax_type text NOT NULL CHECK (tax_type IN ('vat', 'ct')),
  start date NOT NULL,
  "end" date NOT NULL,
  due_date date NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'filing_requested', 'filed')),
  -- Null for an open period and for one that was filed elsewhere.
  case_id uuid UNIQUE REFERENCES cases DEFERRABLE INITIALLY DEFERRED,
  snapshot jsonb,
  -- The latest journal line when the snapshot was stored.
  last_line_id bigint,
  filing_reference text,
  losses_brought_forward numeric(18, 2),
  has_earlier_revenue_above_limit boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, tax_type, "end"),
  CHECK ((status = 'open') = (snapshot IS NULL))
);

-- The journal lines that a return reports: those dated in the source period whose id is in line_ids.
-- A company's writes are serialised, so a line that commits later always has a higher id.
CREATE TABLE vat_coverage (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  source_period_id uuid NOT NULL REFERENCES tax_periods,
  -- Null for a voluntary disclosure.
  return_period_id uuid REFERENCES tax_periods,
  line_ids int8multirange NOT NULL,
  totals jsonb NOT NULL,
  UNIQUE (return_period_id, source_period_id)
);
CREATE INDEX vat_coverage_source ON vat_coverage (source_period_id);

ALTER TABLE transactions ADD COLUMN tax_period_id uuid REFERENCES tax_periods;
CREATE INDEX transactions_by_tax_period ON transactions (tax_period_id) WHERE tax_period_id IS NOT NULL;
CREATE INDEX transactions_without_receipt ON transactions (company_id, date)
  WHERE vat_amount > 0 AND direction = 'expense' AND attachment_key IS NULL AND NOT is_deleted;
CREATE INDEX journal_lines_by_treatment ON journal_lines (company_id, treatment, date, id) WHERE treatment <> 'none';
