import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useUpdateProfile } from '../hooks/useAccount';
import { useUser } from '../hooks/useSession';
import { usePlatform } from '../platform/PlatformContext';

/** Keeps the crash reporter's user id, and the language of the server's e-mails, in step with the app. */
export default function SessionEffects() {
  const { crashReporter } = usePlatform();
  const { language } = useTranslation().i18n;
  const user = useUser();
  const isOnline = useSelector(state => state.sync.isOnline);
  const updateProfile = useUpdateProfile();
  const userId = user?.id ?? null;
  const isLanguageStale = Boolean(user) && user.language !== language;

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  useEffect(() => {
    if (isLanguageStale && isOnline) {
      // A failed request is repeated on the next reconnection or start.
      updateProfile({ language }).catch(() => {});
    }
  }, [isLanguageStale, isOnline, language, updateProfile]);

  return null;
}
