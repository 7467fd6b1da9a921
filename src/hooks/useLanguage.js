import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/PlatformContext';
import { LANGUAGE_KEY } from '../session/storage';

export function useIsRtl() {
  return useTranslation().i18n.dir() === 'rtl';
}

/** Returns a function that stores a language and restarts the app in its layout direction. */
export function useChangeLanguage() {
  const { i18n } = useTranslation();
  const { storage, applyLayoutDirection } = usePlatform();
  return async language => {
    await storage.setItem(LANGUAGE_KEY, language);
    await i18n.changeLanguage(language);
    applyLayoutDirection(i18n.dir() === 'rtl');
  };
}
