import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 3000;

let latestToast = { expiryTime: 0 };

/** Shows the latest toast for the rest of its time. A closing sheet calls it, since it takes its own toast with it. */
export function restoreToast() {
  const { type, message, expiryTime } = latestToast;
  const visibilityTime = expiryTime - Date.now();
  if (visibilityTime > 0) {
    Toast.show({ type, text1: message, visibilityTime });
  }
}

function displayToast(type, message) {
  latestToast = { type, message, expiryTime: Date.now() + VISIBILITY_MS };
  restoreToast();
}

export const showToast = message => displayToast('success', message);

export const showErrorToast = message => displayToast('error', message);

/** Confirms a write of the sync queue, and says so when it is only on the phone yet. */
export function showSavedToast(t, { isSynced }, message) {
  showToast(isSynced ? message : t('common.savedOffline'));
}
