import Toast from 'react-native-toast-message';

export const showToast = message =>
  Toast.show({ type: 'success', text1: message });

export const showErrorToast = message =>
  Toast.show({ type: 'error', text1: message });

/** Confirms a write of the sync queue, and says so when it is only on the phone yet. */
export function showSavedToast(t, { isSynced }, message) {
  showToast(isSynced ? message : t('common.savedOffline'));
}
