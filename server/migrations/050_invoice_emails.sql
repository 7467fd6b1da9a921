CREATE TABLE invoice_emails (
  id uuid PRIMARY KEY,
  position bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  invoice_id uuid NOT NULL REFERENCES invoices,
  kind text NOT NULL CHECK (kind IN ('invoice', 'reminder', 'receipt', 'credit_note')),
  payment_id uuid REFERENCES payments,
  credit_note_id uuid REFERENCES credit_notes,
  recipient_email text NOT NULL,
  is_automatic boolean NOT NULL,
  -- "cancelled" is an e-mail that was no longer true when its job ran.
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'undeliverable', 'cancelled')),
  -- The UAE date whose daily limit the e-mail counts towards.
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  CHECK ((kind = 'receipt') = (payment_id IS NOT NULL)),
  CHECK ((kind = 'credit_note') = (credit_note_id IS NOT NULL))
);
CREATE INDEX invoice_emails_by_invoice ON invoice_emails (invoice_id, position);
CREATE INDEX invoice_emails_by_date ON invoice_emails (company_id, date);
