import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { revokeSession } from '../../../api/auth';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useApiClient } from '../../../hooks/useSession';
import { endSession } from '../../../session/thunks';

export default function SignOutSheet({ sheet }) {
  const { t } = useTranslation();
  const client = useApiClient();
  const dispatch = useDispatch();
  const unsyncedCount = useSelector(state => state.sync.entries.length);

  async function signOut() {
    // Signing out also works offline; the phone then forgets a token that the server lets expire.
    await Promise.allSettled([revokeSession(client)]);
    await dispatch(endSession());
  }

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      isDestructive={unsyncedCount > 0}
      icon="logout"
      title={t('account.signOutTitle')}
      message={
        unsyncedCount > 0
          ? t('account.signOutUnsynced', { count: unsyncedCount })
          : t('account.signOutMessage')
      }
      confirmLabel={t('account.signOut')}
      onConfirm={signOut}
      onClose={sheet.close}
    />
  );
}
