CREATE TABLE people (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  full_name text NOT NULL,
  passport_no text,
  -- The status "expired" is derived on read.
  visa_status text NOT NULL DEFAULT 'none' CHECK (visa_status IN ('none', 'in_progress', 'issued')),
  visa_expiry date,
  eid_status text NOT NULL DEFAULT 'none' CHECK (eid_status IN ('none', 'in_progress', 'issued')),
  eid_expiry date,
  -- A removed person keeps only the name, which closed cases show.
  is_removed boolean NOT NULL DEFAULT false,
  CHECK (is_removed = (passport_no IS NULL)),
  UNIQUE (company_id, passport_no)
);
CREATE INDEX people_company_name ON people (company_id, lower(full_name), id) WHERE NOT is_removed;
