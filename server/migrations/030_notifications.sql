CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  company_id uuid NOT NULL REFERENCES companies,
  type text NOT NULL,
  params jsonb NOT NULL,
  subject_type text NOT NULL,
  subject_id uuid,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user ON notifications (user_id, created_at, sequence_number);
CREATE INDEX notifications_unread ON notifications (user_id, subject_id) WHERE NOT is_read;
