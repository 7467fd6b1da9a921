import createOpenApiClient from 'openapi-fetch';

export const REQUEST_TIMEOUT_MS = 15000;

/** `status` is 0 when no response arrived. `fields` holds error codes by field path. */
export class ApiError extends Error {
  constructor({ status, code, message, fields = {} }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const createOfflineError = message =>
  new ApiError({ status: 0, code: 'offline', message });

/** True when the same request may succeed later without any change by the user. */
export function isTransientError({ status }) {
  return (
    status === 0 ||
    status === 401 ||
    status === 408 ||
    status === 429 ||
    status >= 500
  );
}

/**
 * Returns `{ get, post, put, patch, delete }`. Each takes a path of openapi.yaml and
 * `{ path, query, body }`, and resolves to the response body or rejects with an ApiError.
 */
export function createApiClient({ baseUrl, getToken, onUnauthorized }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const openApiClient = createOpenApiClient({ baseUrl });

  async function sendRequest(method, route, { path, query, body } = {}) {
    const token = getToken();
    const abortController = new AbortController();
    const timeoutId = setTimeout(
      () => abortController.abort(),
      REQUEST_TIMEOUT_MS,
    );
    const { data, error, response } = await openApiClient
      .request(method, route, {
        params: { path, query },
        body,
        headers: { Authorization: token && `Bearer ${token}` },
        signal: abortController.signal,
      })
      .catch(cause =>
        Promise.reject(
          createOfflineError(
            `${method} ${route} received no response: ${cause.message}`,
          ),
        ),
      )
      .finally(() => clearTimeout(timeoutId));
    if (response.ok) {
      return data;
    }
    // A late 401 for an earlier session must not end the current one.
    if (response.status === 401 && token === getToken()) {
      onUnauthorized();
    }
    throw new ApiError({
      status: response.status,
      code: error?.code ?? 'internal_error',
      message: `${method} ${route} returned ${response.status}`,
      fields: error?.fields,
    });
  }

  const bindMethod = method => [
    method,
    (route, options) => sendRequest(method, route, options),
  ];
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map(bindMethod),
  );
}
