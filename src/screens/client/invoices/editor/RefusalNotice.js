import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../../../components/Notice';
import { getErrorText } from '../../../../utils/errorText';

/** Says why the server refused this draft's queued change. */
export default function RefusalNotice({ invoiceId }) {
  const { t } = useTranslation();
  const error = useSelector(
    state =>
      state.sync.entries.find(entry => entry.record.id === invoiceId)?.error,
  );
  if (!error) {
    return null;
  }
  const [code = error.code] = Object.values(error.fields ?? {});
  return (
    <Notice
      tone="danger"
      message={t('invoices.syncRefused', { reason: getErrorText(t, code) })}
    />
  );
}
