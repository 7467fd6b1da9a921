-- A replaced logo stays while a sent invoice shows it.
CREATE TABLE company_logos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  file_key text NOT NULL,
  mime text NOT NULL
);

ALTER TABLE companies
  ADD COLUMN logo_id uuid REFERENCES company_logos,
  ADD COLUMN sends_reminders boolean NOT NULL DEFAULT false;

-- `number` is that of the invoice or of one of its credit notes.
CREATE TABLE invoice_pdfs (
  invoice_id uuid NOT NULL REFERENCES invoices,
  number text NOT NULL,
  file_key text NOT NULL,
  PRIMARY KEY (invoice_id, number)
);
