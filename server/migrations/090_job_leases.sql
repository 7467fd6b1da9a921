-- One row per running job of graphile-worker; see src/jobs/leases.js.
CREATE TABLE job_leases (
  job_id bigint PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
