ALTER TABLE invoices ADD COLUMN voided_at timestamptz;
ALTER TABLE payments ADD COLUMN reversed_at timestamptz;

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ('card', 'bank', 'cash')),
  external_ref text,
  date date NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX refunds_invoice ON refunds (invoice_id);

CREATE TABLE credit_notes (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  invoice_id uuid NOT NULL REFERENCES invoices,
  number text NOT NULL,
  date date NOT NULL,
  reason text NOT NULL,
  subtotal numeric(18, 2) NOT NULL CHECK (subtotal > 0),
  vat_total numeric(18, 2) NOT NULL,
  total numeric(18, 2) NOT NULL,
  -- The invoice's value after its earlier credit notes, which a tax credit note must show.
  subtotal_before numeric(18, 2) NOT NULL,
  vat_total_before numeric(18, 2) NOT NULL,
  total_before numeric(18, 2) NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, number)
);
CREATE INDEX credit_notes_invoice ON credit_notes (invoice_id);

CREATE TABLE credit_note_lines (
  credit_note_id uuid NOT NULL REFERENCES credit_notes,
  invoice_line_id uuid NOT NULL REFERENCES invoice_lines,
  line_net numeric(18, 2) NOT NULL CHECK (line_net > 0),
  line_vat numeric(18, 2) NOT NULL CHECK (line_vat >= 0),
  PRIMARY KEY (credit_note_id, invoice_line_id)
);
CREATE INDEX credit_note_lines_invoice_line ON credit_note_lines (invoice_line_id);
