import { createApiClient } from '../api/client';
import { createI18n } from '../i18n';
import { createStore } from '../redux/store';
import { LANGUAGE_KEY } from './storage';
import { expireSession, restoreSession } from './thunks';

/** Builds the objects that live as long as the app, from what the phone has stored. */
export async function createServices(platform) {
  const i18n = await createI18n(
    (await platform.storage.getItem(LANGUAGE_KEY)) ?? platform.deviceLanguage,
  );
  platform.applyLayoutDirection(i18n.dir() === 'rtl');

  const store = createStore(platform);
  await store.dispatch(restoreSession());
  const apiClient = createApiClient({
    baseUrl: platform.apiUrl,
    files: platform.files,
    getToken: () => store.getState().session.token,
    onUnauthorized: () => store.dispatch(expireSession()),
  });
  return { i18n, store, apiClient };
}
