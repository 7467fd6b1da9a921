-- A case's thread has the id of its case. A thread is inserted with its first message.
CREATE TABLE threads (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  topic text NOT NULL,
  last_sequence_number bigint
);
CREATE INDEX threads_company ON threads (company_id, last_sequence_number);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  thread_id uuid NOT NULL REFERENCES threads,
  company_id uuid NOT NULL REFERENCES companies,
  sender_id uuid NOT NULL REFERENCES users,
  -- Read marks belong to a role, so they stay right when a company changes advisor.
  sender_role text NOT NULL CHECK (sender_role IN ('client', 'advisor')),
  body text NOT NULL,
  attachment_key text,
  attachment jsonb,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  CHECK ((attachment_key IS NULL) = (attachment IS NULL))
);
CREATE UNIQUE INDEX messages_thread ON messages (thread_id, sequence_number);
CREATE INDEX messages_unread ON messages (company_id, thread_id) WHERE read_at IS NULL;
