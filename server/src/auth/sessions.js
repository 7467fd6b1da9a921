import { createHash, randomBytes } from 'node:crypto';
import { deleteSession, findSessionUser, insertSession } from './queries.js';

const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

const hashToken = token => createHash('sha256').update(token).digest();

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database, userId, currentTime) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(currentTime.getTime() + SESSION_LIFETIME_MS);
  await insertSession(database, {
    tokenHash: hashToken(token),
    userId,
    expiresAt,
  });
  return token;
}

export function findUserByToken({ pool, clock }, token) {
  return findSessionUser(pool, hashToken(token), clock.getCurrentTime());
}

export function revokeSession({ pool }, token) {
  return deleteSession(pool, hashToken(token));
}
