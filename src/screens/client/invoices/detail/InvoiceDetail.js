import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../components/Button';
import Screen from '../../../../components/Screen';
import ScrollContent from '../../../../components/ScrollContent';
import { useSheet } from '../../../../hooks/useSheet';
import { layout } from '../../../../styles/layout';
import CashMovementSheet from './CashMovementSheet';
import InvoiceContent from './InvoiceContent';
import InvoiceHistory from './InvoiceHistory';
import InvoiceShortcuts from './InvoiceShortcuts';
import InvoiceSummary from './InvoiceSummary';
import MissingIbanNotice from './MissingIbanNotice';
import UndeliverableNotice from './UndeliverableNotice';
import { useInvoiceActions } from './useInvoiceActions';
import VoidSheet from './VoidSheet';

export default function InvoiceDetail({ invoice }) {
  const { t } = useTranslation();
  const cashSheet = useSheet();
  const voidSheet = useSheet();
  const actions = useInvoiceActions(invoice, {
    openCashSheet: cashSheet.open,
    openVoidSheet: voidSheet.open,
  });
  const mainAction = actions.record_payment ?? actions.refund ?? actions.edit;
  const footer = mainAction && (
    <View style={layout.row}>
      {actions.remind && <Button variant="secondary" {...actions.remind} />}
      <Button
        label={mainAction.label}
        onPress={mainAction.onPress}
        style={layout.fill}
      />
    </View>
  );
  return (
    <Screen
      title={invoice.number ?? t('invoices.statuses.draft')}
      subtitle={invoice.customerName}
      footer={footer}
    >
      <ScrollContent>
        <InvoiceSummary invoice={invoice} />
        {actions.resend && (
          <UndeliverableNotice
            invoice={invoice}
            resendAction={actions.resend}
          />
        )}
        {actions.share_link && <MissingIbanNotice invoice={invoice} />}
        <InvoiceShortcuts actions={actions} />
        <InvoiceContent invoice={invoice} />
        {invoice.status !== 'draft' && <InvoiceHistory invoice={invoice} />}
      </ScrollContent>
      {cashSheet.isOpen && (
        <CashMovementSheet
          kind={cashSheet.value}
          invoice={invoice}
          onClose={cashSheet.close}
        />
      )}
      {voidSheet.isOpen && (
        <VoidSheet invoice={invoice} onClose={voidSheet.close} />
      )}
    </Screen>
  );
}
