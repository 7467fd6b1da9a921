-- Reports read these for the partial months of a range, and journal_balances for the whole ones.
CREATE TABLE journal_daily_balances (
  company_id uuid NOT NULL REFERENCES companies,
  date date NOT NULL,
  account text NOT NULL,
  treatment text NOT NULL,
  amount numeric(24, 2) NOT NULL,
  PRIMARY KEY (company_id, date, account, treatment)
);
INSERT INTO journal_daily_balances
SELECT company_id, date, account, treatment, sum(amount) FROM journal_lines
GROUP BY company_id, date, account, treatment;

DROP INDEX journal_lines_by_date;
CREATE INDEX journal_lines_by_date ON journal_lines (company_id, date, id);
