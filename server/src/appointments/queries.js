import { queryRow, queryRows, sql } from '../database/query.js';

const APPOINTMENT_COLUMNS = sql`appointments.*, (SELECT name FROM users WHERE users.id = appointments.advisor_id) AS advisor_name`;

export function findSlot(database, slotId) {
  return queryRow(
    database,
    sql`SELECT ${APPOINTMENT_COLUMNS} FROM appointments WHERE id = ${slotId}`,
  );
}

/** Returns the case's booking that has not started yet. A case has at most one. */
export function findUpcomingAppointment(database, caseId, currentTime) {
  return queryRow(
    database,
    sql`SELECT ${APPOINTMENT_COLUMNS} FROM appointments WHERE case_id = ${caseId} AND starts_at > ${currentTime}`,
  );
}

/** Returns the case's booking that ends last, unless it has ended. */
export function findUnfinishedAppointment(database, caseId, currentTime) {
  return queryRow(
    database,
    sql`
    SELECT ${APPOINTMENT_COLUMNS} FROM appointments
    WHERE case_id = ${caseId} AND starts_at + duration_min * interval '1 minute' > ${currentTime}
    ORDER BY starts_at DESC
    LIMIT 1`,
  );
}

export function listBookedCases(database, companyId, currentTime) {
  return queryRows(
    database,
    sql`
    SELECT cases.id FROM cases JOIN appointments ON appointments.case_id = cases.id
    WHERE cases.company_id = ${companyId} AND starts_at > ${currentTime}`,
  );
}

export function listOpenSlots(database, advisorId, currentTime) {
  return queryRows(
    database,
    sql`
    SELECT id, starts_at, duration_min FROM appointments
    WHERE advisor_id = ${advisorId} AND status = 'open' AND starts_at > ${currentTime}
    ORDER BY starts_at`,
  );
}

/** Lists bookings from `dayStart` and open slots from `currentTime`. Only a company still assigned to the advisor is named. */
export function listAdvisorSlots(
  database,
  advisorId,
  { dayStart, currentTime },
) {
  return queryRows(
    database,
    sql`
    SELECT appointments.id, starts_at, duration_min, location, appointments.status, case_id,
      cases.type AS case_type, companies.id AS company_id, companies.legal_name AS company_name
    FROM appointments
    LEFT JOIN cases ON cases.id = case_id
    LEFT JOIN companies ON companies.id = cases.company_id
    WHERE appointments.advisor_id = ${advisorId} AND appointments.status <> 'cancelled' AND starts_at >= ${dayStart}
      AND (companies.advisor_id = ${advisorId} OR (appointments.status = 'open' AND starts_at > ${currentTime}))
    ORDER BY starts_at`,
  );
}

/** Serialises the publications of one advisor, so that the overlap check of insertSlots holds at the commit. */
export async function lockAdvisorCalendar(client, advisorId) {
  await queryRow(
    client,
    sql`SELECT 1 FROM users WHERE id = ${advisorId} FOR NO KEY UPDATE`,
  );
}

/** Inserts the slots that overlap no existing one, and returns their ids. */
export function insertSlots(
  client,
  { advisorId, starts, durationMin, location },
) {
  return queryRows(
    client,
    sql`
    INSERT INTO appointments (advisor_id, starts_at, duration_min, location)
    SELECT ${advisorId}, slot_start, ${durationMin}::integer, ${location}
    FROM unnest(${starts}::timestamptz[]) AS slot_start
    WHERE NOT EXISTS (
      SELECT 1 FROM appointments
      WHERE advisor_id = ${advisorId} AND status <> 'cancelled'
        AND starts_at > slot_start - interval '1 day'
        AND starts_at < slot_start + ${durationMin}::integer * interval '1 minute'
        AND starts_at + duration_min * interval '1 minute' > slot_start
    )
    RETURNING id`,
  );
}

/** Returns undefined unless the slot was open. Of concurrent calls for one slot, exactly one succeeds. */
export function claimSlot(
  client,
  { slotId, advisorId, caseId, bookingId, bookingRevision, currentTime },
) {
  return queryRow(
    client,
    sql`
    UPDATE appointments
    SET status = 'booked', case_id = ${caseId}, booking_id = ${bookingId}, booking_revision = ${bookingRevision}
    WHERE id = ${slotId} AND advisor_id = ${advisorId} AND status = 'open' AND starts_at > ${currentTime}
    RETURNING ${APPOINTMENT_COLUMNS}`,
  );
}

/** @param {'open' | 'cancelled'} status */
export async function clearBooking(client, slotId, status) {
  await queryRow(
    client,
    sql`UPDATE appointments SET status = ${status}, case_id = NULL, booking_id = NULL, booking_revision = NULL WHERE id = ${slotId}`,
  );
}

/** Returns undefined when the slot is booked. */
export function cancelUnbookedSlot(database, slotId) {
  return queryRow(
    database,
    sql`UPDATE appointments SET status = 'cancelled' WHERE id = ${slotId} AND status <> 'booked' RETURNING id`,
  );
}

export async function cancelOpenSlotsBetween(
  database,
  advisorId,
  startTime,
  endTime,
) {
  await queryRow(
    database,
    sql`
    UPDATE appointments SET status = 'cancelled'
    WHERE advisor_id = ${advisorId} AND status = 'open' AND starts_at >= ${startTime} AND starts_at < ${endTime}`,
  );
}

export function findCaseOwner(database, caseId) {
  return queryRow(
    database,
    sql`
    SELECT users.email, users.language, cases.number AS case_number, companies.legal_name AS company_name
    FROM cases
    JOIN companies ON companies.id = cases.company_id
    JOIN users ON users.id = companies.owner_id
    WHERE cases.id = ${caseId}`,
  );
}
