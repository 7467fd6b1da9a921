CREATE TABLE cases (
  id uuid PRIMARY KEY,
  number integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  company_id uuid NOT NULL REFERENCES companies,
  type text NOT NULL CHECK (type IN (
    'free_zone_setup', 'mainland_setup', 'licence_renewal', 'visa', 'emirates_id',
    'ct_registration', 'vat_registration', 'ct_return', 'vat_return'
  )),
  stage text NOT NULL DEFAULT 'submitted' CHECK (stage IN (
    'submitted', 'in_review', 'awaiting_documents', 'with_authority',
    'approved', 'completed', 'rejected', 'cancelled'
  )),
  assigned_advisor_id uuid REFERENCES users,
  form_data jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX cases_company ON cases (company_id, number);
CREATE INDEX cases_advisor ON cases (assigned_advisor_id, stage);

CREATE TABLE case_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  case_id uuid NOT NULL REFERENCES cases,
  stage text NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  note text,
  -- The client-generated id of a stage change, which makes its retry safe.
  request_id uuid,
  created_at timestamptz NOT NULL
);
CREATE INDEX case_events_case ON case_events (case_id, id);
