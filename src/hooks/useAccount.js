import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { closeAccount, revokeSession, updateProfile } from '../api/auth';
import { endSession, saveUser } from '../session/thunks';
import { useApiClient } from './useSession';

export function useUpdateProfile() {
  const client = useApiClient();
  const dispatch = useDispatch();
  return useCallback(
    async profile => dispatch(saveUser(await updateProfile(client, profile))),
    [client, dispatch],
  );
}

export function useSignOut() {
  const client = useApiClient();
  const dispatch = useDispatch();
  return () => {
    // Not awaited, so that it also works offline; the phone then forgets a token that the server lets expire.
    revokeSession(client).catch(() => {});
    return dispatch(endSession());
  };
}

export function useCloseAccount() {
  const client = useApiClient();
  const dispatch = useDispatch();
  return async confirmation => {
    await closeAccount(client, confirmation);
    await dispatch(endSession());
  };
}
