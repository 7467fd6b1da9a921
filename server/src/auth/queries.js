import { buildValues, preparedSql, queryRow, sql } from '../database/query.js';

const USER_COLUMNS = sql`users.id, auth_id, email, role, name, language, created_at`;

export async function saveSignInCode(database, signInCode) {
  await queryRow(
    database,
    sql`
    INSERT INTO sign_in_codes ${buildValues(signInCode)}
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
  );
}

/** Counts one attempt and returns the code row, or undefined when `email` has no unexpired code. */
export function countSignInAttempt(database, email, currentTime) {
  return queryRow(
    database,
    sql`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email} AND expires_at > ${currentTime}
    RETURNING code_hash, attempt_count`,
  );
}

/** Returns undefined when a concurrent request has already used the code. */
export function deleteSignInCode(database, email, codeHash) {
  return queryRow(
    database,
    sql`DELETE FROM sign_in_codes WHERE email = ${email} AND code_hash = ${codeHash} RETURNING email`,
  );
}

/** An existing user keeps everything but the language. */
export function upsertUser(database, user) {
  return queryRow(
    database,
    sql`
    INSERT INTO users ${buildValues(user)}
    ON CONFLICT (email) DO UPDATE SET language = excluded.language
    RETURNING ${USER_COLUMNS}`,
  );
}

export function findUser(database, userId) {
  return queryRow(
    database,
    sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`,
  );
}

export function updateProfile(database, userId, { name, language }) {
  return queryRow(
    database,
    sql`
    UPDATE users SET name = coalesce(${name}, name), language = coalesce(${language}, language)
    WHERE id = ${userId}
    RETURNING ${USER_COLUMNS}`,
  );
}

export async function insertSession(database, session) {
  await queryRow(database, sql`INSERT INTO sessions ${buildValues(session)}`);
}

export function findSessionUser(database, tokenHash, currentTime) {
  return queryRow(
    database,
    preparedSql`
    SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ${tokenHash} AND expires_at > ${currentTime}`,
  );
}

export async function deleteSession(database, tokenHash) {
  await queryRow(
    database,
    sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`,
  );
}

export async function deleteExpiredCredentials(database, currentTime) {
  await queryRow(
    database,
    sql`DELETE FROM sessions WHERE expires_at <= ${currentTime}`,
  );
  await queryRow(
    database,
    sql`DELETE FROM sign_in_codes WHERE expires_at <= ${currentTime}`,
  );
}
