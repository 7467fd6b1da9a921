-- A closed account keeps its row, without personal data, as the owner of the retained tax records.
ALTER TABLE users
  ADD COLUMN closed_at timestamptz,
  ALTER COLUMN email DROP NOT NULL,
  ADD CHECK ((email IS NULL) = (closed_at IS NOT NULL));
