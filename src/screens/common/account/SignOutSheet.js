import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useSignOut } from '../../../hooks/useAccount';
import { countRecords } from '../../../sync/entries';

export default function SignOutSheet({ sheet }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsyncedCount = useSelector(state => countRecords(state.sync.entries));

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
