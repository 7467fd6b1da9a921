import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';

export function getDeviceLanguage() {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ar')
    ? 'ar'
    : 'en';
}

export function applyLayoutDirection(isRtl) {
  // Without allowRTL(false), Android mirrors an English interface on an Arabic phone.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL !== isRtl) {
    Restart.restart();
  }
}
