import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../../../components/Notice';
import { isChangedElsewhere } from '../../../../sync/entries';
import { getErrorText } from '../../../../utils/errorText';

/** Says why the server refused this draft's queued change. */
export default function RefusalNotice({ invoiceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const error = useSelector(
    state =>
      state.sync.entries.find(entry => entry.record.id === invoiceId)?.error,
  );
  if (!error) {
    return null;
  }
  if (isChangedElsewhere(error)) {
    return (
      <Notice
        tone="danger"
        message={t('invoices.changedElsewhere')}
        action={{
          label: t('invoices.reviewChange'),
          onPress: () => navigation.replace('PendingChanges'),
        }}
      />
    );
  }
  const [code = error.code] = Object.values(error.fields ?? {});
  return (
    <Notice
      tone="danger"
      message={t('invoices.syncRefused', { reason: getErrorText(t, code) })}
    />
  );
}
