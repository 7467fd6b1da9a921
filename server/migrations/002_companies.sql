CREATE TABLE companies (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  advisor_id uuid REFERENCES users,
  status text NOT NULL CHECK (status IN ('in_formation', 'licensed')),
  legal_name text NOT NULL,
  jurisdiction_type text NOT NULL CHECK (jurisdiction_type IN ('freezone', 'mainland')),
  jurisdiction text NOT NULL,
  other_zone_name text,
  other_zone_emirate text,
  licence_no text,
  licence_issue_date date,
  licence_expiry date,
  financial_year_end date NOT NULL DEFAULT '2000-12-31',
  vat_registered boolean NOT NULL DEFAULT false,
  trn text CHECK (trn ~ '^\d{15}$'),
  vat_registration_date date,
  vat_period_end date,
  ct_registered boolean NOT NULL DEFAULT false,
  ct_trn text CHECK (ct_trn ~ '^\d{15}$'),
  address text,
  iban text,
  base_currency text NOT NULL DEFAULT 'AED' CHECK (base_currency = 'AED'),
  created_at timestamptz NOT NULL,
  CHECK (vat_registered = (vat_registration_date IS NOT NULL))
);
CREATE INDEX companies_owner ON companies (owner_id);
CREATE INDEX companies_advisor ON companies (advisor_id);

-- Gapless document numbers: unlike a PostgreSQL sequence, a rollback returns the number.
CREATE TABLE document_sequences (
  company_id uuid NOT NULL REFERENCES companies,
  prefix text NOT NULL,
  last_value integer NOT NULL,
  PRIMARY KEY (company_id, prefix)
);
