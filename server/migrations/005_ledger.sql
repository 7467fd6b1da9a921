CREATE TABLE transactions (
  id uuid PRIMARY KEY,
  position bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'payment', 'refund', 'tax_payment')),
  date date NOT NULL,
  direction text NOT NULL CHECK (direction IN ('income', 'expense')),
  category text NOT NULL CHECK (category IN (
    'revenue', 'cost_of_sales', 'salaries', 'rent', 'other_expense', 'asset', 'liability', 'equity'
  )),
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  vat_amount numeric(18, 2) NOT NULL DEFAULT 0 CHECK (vat_amount >= 0 AND vat_amount < amount),
  tax_treatment text,
  description text,
  counterparty text,
  attachment_key text,
  invoice_id uuid REFERENCES invoices,
  version integer NOT NULL DEFAULT 1,
  is_deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX transactions_by_date ON transactions (company_id, date, position) WHERE NOT is_deleted;

CREATE TABLE journal_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  date date NOT NULL,
  source text NOT NULL CHECK (source IN (
    'invoice', 'credit_note', 'void', 'payment', 'refund', 'manual', 'tax_payment'
  )),
  transaction_id uuid REFERENCES transactions,
  invoice_id uuid REFERENCES invoices,
  reversed_entry_id bigint UNIQUE REFERENCES journal_entries
);
CREATE INDEX journal_entries_transaction ON journal_entries (transaction_id) WHERE transaction_id IS NOT NULL;
CREATE INDEX journal_entries_invoice ON journal_entries (invoice_id) WHERE invoice_id IS NOT NULL;

-- A debit is a positive amount and a credit a negative one.
CREATE TABLE journal_lines (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  entry_id bigint NOT NULL REFERENCES journal_entries,
  company_id uuid NOT NULL,
  date date NOT NULL,
  account text NOT NULL,
  treatment text NOT NULL,
  amount numeric(18, 2) NOT NULL
);
CREATE INDEX journal_lines_entry ON journal_lines (entry_id);
CREATE INDEX journal_lines_by_date ON journal_lines (company_id, date) INCLUDE (account, treatment, amount);

CREATE TABLE journal_balances (
  company_id uuid NOT NULL REFERENCES companies,
  month date NOT NULL,
  account text NOT NULL,
  treatment text NOT NULL,
  amount numeric(24, 2) NOT NULL,
  PRIMARY KEY (company_id, month, account, treatment)
);

CREATE FUNCTION reject_journal_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Table % is append-only; post a reversal instead of %', TG_TABLE_NAME, TG_OP;
END;
$$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON journal_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_journal_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON journal_lines
  FOR EACH STATEMENT EXECUTE FUNCTION reject_journal_change();
