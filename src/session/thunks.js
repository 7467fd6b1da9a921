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
  async (dispatch, _getState, { tokenStore, storage }) => {
    const [token, user] = await Promise.all([
      tokenStore.getToken(),
      readJson(storage, USER_KEY),
    ]);
    if (token && user) {
      dispatch(
        sessionStarted({
          token,
          user,
          activeCompanyId: await storage.getItem(getActiveCompanyKey(user)),
        }),
      );
    }
  };

export const startSession =
  ({ token, user }) =>
  async (dispatch, _getState, { tokenStore, storage }) => {
    await writeJson(storage, USER_KEY, user);
    await tokenStore.setToken(token);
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
