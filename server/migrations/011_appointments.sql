-- A row is one slot of an advisor. Its time never changes: rescheduling moves the booking to another row.
CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  advisor_id uuid NOT NULL REFERENCES users,
  starts_at timestamptz NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  location text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'booked', 'cancelled')),
  case_id uuid REFERENCES cases,
  -- The UID and SEQUENCE of the calendar event, which follow a booking across slots.
  booking_id uuid,
  booking_revision integer,
  CHECK ((status = 'booked') = (case_id IS NOT NULL))
);
CREATE UNIQUE INDEX appointments_advisor_start ON appointments (advisor_id, starts_at) WHERE status <> 'cancelled';
CREATE INDEX appointments_case ON appointments (case_id, starts_at) WHERE case_id IS NOT NULL;
