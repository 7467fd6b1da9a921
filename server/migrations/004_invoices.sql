-- Records that a phone can edit offline are soft-deleted, so a repeated deletion succeeds and a
-- repeated creation does not bring the record back.
CREATE TABLE customers (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  email text NOT NULL,
  trn text CHECK (trn ~ '^\d{15}$'),
  address text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  is_deleted boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, id)
);
CREATE INDEX customers_by_name ON customers (company_id, lower(name), id) WHERE NOT is_deleted;

CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  position bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  customer_id uuid NOT NULL,
  number text,
  -- Every status except "overdue", which depends on the current date.
  settlement_status text NOT NULL DEFAULT 'draft'
    CHECK (settlement_status IN ('draft', 'sent', 'partially_paid', 'paid', 'void')),
  issue_date date NOT NULL,
  due_date date NOT NULL,
  supply_date date,
  reference text,
  note text,
  subtotal numeric(18, 2) NOT NULL,
  vat_total numeric(18, 2) NOT NULL,
  total numeric(18, 2) NOT NULL,
  amount_paid numeric(18, 2) NOT NULL DEFAULT 0,
  amount_credited numeric(18, 2) NOT NULL DEFAULT 0,
  amount_refunded numeric(18, 2) NOT NULL DEFAULT 0,
  balance numeric(18, 2) NOT NULL DEFAULT 0,
  void_date date,
  -- Set by Send and never changed afterwards.
  is_tax_invoice boolean,
  supplier jsonb,
  recipient jsonb,
  pay_token text UNIQUE,
  pay_link_id text UNIQUE,
  sent_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  is_deleted boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, number),
  CONSTRAINT invoices_customer_fkey FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id)
);
CREATE INDEX invoices_by_date ON invoices (company_id, issue_date, position) WHERE NOT is_deleted;
CREATE INDEX invoices_by_status ON invoices (company_id, settlement_status, issue_date, position) WHERE NOT is_deleted;
CREATE INDEX invoices_by_customer ON invoices (customer_id, issue_date, position) WHERE NOT is_deleted;
CREATE INDEX invoices_unpaid ON invoices (company_id, due_date) INCLUDE (balance)
  WHERE settlement_status IN ('sent', 'partially_paid');

CREATE TABLE invoice_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  invoice_id uuid NOT NULL REFERENCES invoices,
  line_index integer NOT NULL,
  description text NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  unit_price numeric(18, 2) NOT NULL CHECK (unit_price >= 0),
  vat_rate text NOT NULL CHECK (vat_rate IN ('5', '0', 'exempt', 'none')),
  line_net numeric(18, 2) NOT NULL,
  line_vat numeric(18, 2) NOT NULL,
  UNIQUE (invoice_id, line_index)
);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ('card', 'bank', 'cash')),
  external_ref text,
  date date NOT NULL,
  paid_at timestamptz NOT NULL
);
CREATE INDEX payments_invoice ON payments (invoice_id);
