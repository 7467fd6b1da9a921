import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import SyncBadge from '../../../components/SyncBadge';

const STATUS_TONES = {
  draft: 'neutral',
  sent: 'info',
  partially_paid: 'primary',
  paid: 'success',
  overdue: 'danger',
  void: 'neutral',
};

export default function InvoiceStatusBadge({ invoice }) {
  const { t } = useTranslation();
  return invoice.syncState ? (
    <SyncBadge syncState={invoice.syncState} />
  ) : (
    <Badge
      label={t(`invoices.statuses.${invoice.status}`)}
      tone={STATUS_TONES[invoice.status]}
    />
  );
}
