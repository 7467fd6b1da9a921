import { createApiClient } from '../api/client';
import { createI18n } from '../i18n';
import { createStore } from '../redux/store';
import { trackReachability } from '../sync/reachability';
import { LANGUAGE_KEY } from './storage';
import { expireSession, restoreSession } from './thunks';

const STARTUP_READ_TIMEOUT_MS = 5000;

/** Resolves to the result of `read`, or reports its failure or timeout and resolves to undefined. */
function settleStartupRead(read, { crashReporter }) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(
      () =>
        reject(
          new Error(`A start-up read exceeded ${STARTUP_READ_TIMEOUT_MS} ms`),
        ),
      STARTUP_READ_TIMEOUT_MS,
    );
  });
  return Promise.race([read, timeout])
    .catch(error => {
      crashReporter.reportError(error);
    })
    .finally(() => clearTimeout(timeoutId));
}

/**
 * Builds the objects that live as long as the app, from what the phone has stored. When the keychain or
 * the storage fails, the app starts signed out and deletes nothing.
 */
export async function createServices(platform) {
  const language = await settleStartupRead(
    platform.storage.getItem(LANGUAGE_KEY),
    platform,
  );
  const i18n = await createI18n(language ?? platform.deviceLanguage);
  platform.applyLayoutDirection(i18n.dir() === 'rtl');

  const store = createStore(platform);
  await settleStartupRead(store.dispatch(restoreSession()), platform);
  const apiClient = createApiClient({
    baseUrl: platform.apiUrl,
    files: platform.files,
    getToken: () => store.getState().session.token,
    onUnauthorized: () => store.dispatch(expireSession()),
  });
  return { i18n, store, apiClient: trackReachability(apiClient, store) };
}
