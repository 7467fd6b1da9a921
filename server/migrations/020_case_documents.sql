ALTER TABLE cases
  ADD COLUMN person_id uuid REFERENCES people,
  ADD COLUMN subject_key text NOT NULL,
  ADD COLUMN due_date date,
  ADD COLUMN completed_steps text[] NOT NULL DEFAULT '{}',
  ADD COLUMN result jsonb;
CREATE UNIQUE INDEX cases_open_subject ON cases (company_id, subject_key)
  WHERE stage NOT IN ('completed', 'rejected', 'cancelled');
CREATE INDEX cases_person ON cases (person_id, number) WHERE person_id IS NOT NULL;

-- A row is a checklist item of the client, or an output file of the advisor.
CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  case_id uuid NOT NULL REFERENCES cases,
  kind text NOT NULL,
  label text,
  is_output boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'uploaded', 'accepted', 'rejected')),
  note text,
  -- A reused document shares the key of its source.
  file_key text,
  file_name text,
  mime text,
  size_bytes integer,
  uploaded_at timestamptz,
  CHECK ((status = 'requested') = (file_key IS NULL))
);
CREATE INDEX documents_case ON documents (case_id, sequence_number);
CREATE INDEX documents_company ON documents (company_id, sequence_number) WHERE file_key IS NOT NULL;
CREATE INDEX documents_file ON documents (file_key);
