import createOpenApiClient, { defaultPathSerializer } from 'openapi-fetch';

export const REQUEST_TIMEOUT_MS = 15000;
const GATEWAY_STATUSES = [502, 503, 504];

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

/** A proxy may answer with HTML, and a 204 has no body. */
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const serializeFields = fields =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(value)]),
  );

/** Runs `send({ signal, restartTimeout })`, and aborts it after REQUEST_TIMEOUT_MS without progress. */
async function sendWithTimeout(description, send) {
  const abortController = new AbortController();
  let timeoutId;
  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  }
  restartTimeout();
  try {
    return await send({ signal: abortController.signal, restartTimeout });
  } catch ({ code, message }) {
    // No retry brings a missing local file back, so that error is not transient.
    throw code === 'file_unreadable'
      ? new ApiError({ status: 422, code, message })
      : createOfflineError(`${description} received no response: ${message}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * Returns `{ get, post, put, patch, delete, upload, download }`, which reject with an ApiError. The first
 * five take a path of openapi.yaml and `{ path, query, body }`, and resolve to the response body.
 */
export function createApiClient({ baseUrl, files, getToken, onUnauthorized }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const openApiClient = createOpenApiClient({ baseUrl });

  /** `send` resolves to `{ status, body }`. */
  async function sendAuthorized(description, send) {
    const token = getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { status, body } = await sendWithTimeout(description, options =>
      send({ ...options, headers }),
    );
    if (status >= 200 && status < 300) {
      return body;
    }
    // A late 401 for an earlier session must not end the current one.
    if (status === 401 && token && token === getToken()) {
      onUnauthorized();
    }
    // A proxy in front of a stopped server answers without one of the API's error codes.
    const fallbackCode = GATEWAY_STATUSES.includes(status)
      ? 'offline'
      : 'internal_error';
    throw new ApiError({
      status,
      code: body?.code ?? fallbackCode,
      message: `${description} returned ${status}`,
      fields: body?.fields,
    });
  }

  const bindMethod =
    method =>
    (route, { path, query, body } = {}) =>
      sendAuthorized(`${method} ${route}`, async ({ headers, signal }) => {
        const { data, error, response } = await openApiClient.request(
          method,
          route,
          { params: { path, query }, body, headers, signal },
        );
        return { status: response.status, body: data ?? error };
      });

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),

    /** Posts `file` and `fields` as multipart. `onProgress` receives a fraction from 0 to 1. */
    upload: (route, { path = {}, fields = {}, file, onProgress }) =>
      sendAuthorized(
        `upload ${route}`,
        async ({ restartTimeout, ...options }) => {
          const { status, text } = await files.upload({
            ...options,
            url: `${baseUrl}${defaultPathSerializer(route, path)}`,
            fields: serializeFields(fields),
            file,
            onProgress(fraction) {
              restartTimeout();
              onProgress?.(fraction);
            },
          });
          return { status, body: parseJson(text) };
        },
      ),

    /** Saves the response of `path`, which has its ids and query filled in. Resolves to a temporary file's URI. */
    download: ({ path, fileName }) =>
      sendAuthorized('download', async ({ restartTimeout, ...options }) => {
        const { status, uri, text } = await files.download({
          ...options,
          url: `${baseUrl}${path}`,
          fileName,
          onProgress: restartTimeout,
        });
        return { status, body: uri ?? parseJson(text) };
      }),
  };
}
