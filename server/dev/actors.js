import { upsertUser } from '../src/auth/queries.js';
import { createSession } from '../src/auth/sessions.js';

/**
 * Creates a user with a session, skipping the e-mail code, and returns an HTTP client for that
 * user. The seed and the tests share it. `agent` is a supertest agent.
 */
export async function createActor({ pool, clock }, agent, profile) {
  const user = await upsertUser(pool, {
    ...profile,
    createdAt: clock.getCurrentTime(),
  });
  // Dated far ahead, so that the session outlives any clock that a test or the seed sets.
  const token = await createSession(pool, user.id, new Date('2099-01-01'));
  return bindActor(agent, { user, token });
}

/** Returns an HTTP client that sends `token` through `agent`. */
export function bindActor(agent, { user, token }) {
  return {
    user,
    token,
    ...bindMethods((method, path) =>
      agent[method](path).auth(token, { type: 'bearer' }),
    ),
  };
}

/** Returns `actor` with `company` attached and with paths relative to that company. `root` is the original. */
export function scopeToCompany(actor, company) {
  return {
    ...actor,
    company,
    root: actor,
    ...bindMethods((method, path) =>
      actor[method](`/companies/${company.id}${path}`),
    ),
  };
}

function bindMethods(createRequest) {
  const bindMethod = method => [
    method,
    (path, body) => createRequest(method, path).send(body),
  ];
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map(bindMethod),
  );
}

/** Awaits a request and returns its body, or throws when the status is not 2xx. */
export async function readBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} returned ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}
