import {
  companySelected,
  sessionEnded,
  sessionStarted,
  userChanged,
} from '../redux/slices/sessionSlice';
import { removeKeptFiles } from '../sync/keptFiles';
import {
  clearUserStorage,
  getUserKey,
  readJson,
  USER_KEY,
  writeJson,
} from './storage';

const getActiveCompanyKey = user => getUserKey(user.id, 'activeCompanyId');

/** Opens the stored session, if there is one, without the network. */
export const restoreSession =
  () =>
  async (dispatch, getState, { tokenStore, storage }) => {
    const [token, user] = await Promise.all([
      tokenStore.getToken(),
      readJson(storage, USER_KEY),
    ]);
    if (!token || !user) {
      return;
    }
    const activeCompanyId = await storage.getItem(getActiveCompanyKey(user));
    // A read that outlasted the start-up timeout must not replace a session that has started since.
    if (!getState().session.token) {
      dispatch(sessionStarted({ token, user, activeCompanyId }));
    }
  };

export const startSession =
  ({ token, user }) =>
  async (dispatch, _getState, { tokenStore, storage }) => {
    // In this order, a failed write never leaves one user stored with another user's token.
    await storage.removeItem(USER_KEY);
    await tokenStore.setToken(token);
    await writeJson(storage, USER_KEY, user);
    dispatch(sessionStarted({ token, user }));
  };

/** Handles a 401. The user's stored data stays, so queued changes sync after they sign in again. */
export const expireSession =
  () =>
  async (dispatch, _getState, { tokenStore, files }) => {
    dispatch(sessionEnded({ hasExpired: true }));
    await tokenStore.clearToken();
    await files.clearTemporary();
  };

export const endSession =
  () =>
  async (dispatch, getState, { tokenStore, storage, files }) => {
    const { session, sync } = getState();
    dispatch(sessionEnded({ hasExpired: false }));
    // Started together, so that one failure does not leave the other data behind.
    await Promise.all([
      tokenStore.clearToken(),
      storage.removeItem(USER_KEY),
      clearUserStorage(storage, session.user.id),
      removeKeptFiles(files, sync.entries),
      files.clearTemporary(),
    ]);
  };

export const saveUser =
  user =>
  async (dispatch, getState, { storage }) => {
    // A response that arrives after signing out must not bring the user back.
    if (getState().session.user?.id !== user.id) {
      return;
    }
    dispatch(userChanged(user));
    await writeJson(storage, USER_KEY, user);
  };

export const selectCompany =
  companyId =>
  async (dispatch, getState, { storage }) => {
    dispatch(companySelected(companyId));
    await storage.setItem(
      getActiveCompanyKey(getState().session.user),
      companyId,
    );
  };
