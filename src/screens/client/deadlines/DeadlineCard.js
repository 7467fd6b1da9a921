import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import BottomSheet from '../../../components/sheets/BottomSheet';
import { useSheet } from '../../../hooks/useSheet';
import DeadlineRow from './DeadlineRow';

export default function DeadlineCard({ deadlines }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Card isList>
        {deadlines.map(deadline => (
          <DeadlineRow
            key={deadline.id}
            deadline={deadline}
            onExplain={sheet.open}
          />
        ))}
      </Card>
      <BottomSheet
        isOpen={sheet.isOpen}
        label={t('deadlines.eInvoicingTitle')}
        footer={
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={sheet.close}
          />
        }
        onClose={sheet.close}
      >
        <EmptyState
          isCompact
          icon="receipt-text-send-outline"
          tone="info"
          title={t('deadlines.eInvoicingTitle')}
          message={t('deadlines.eInvoicingMessage')}
        />
      </BottomSheet>
    </>
  );
}
