-- One row per reminder that was enqueued. The key makes concurrent runs enqueue it once.
CREATE TABLE deadline_reminders (
  company_id uuid NOT NULL REFERENCES companies,
  deadline_id text NOT NULL,
  days_before integer NOT NULL,
  PRIMARY KEY (company_id, deadline_id, days_before)
);
