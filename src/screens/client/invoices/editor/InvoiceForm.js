import { calculateInvoiceTotals } from '@marsa/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import FormScreen from '../../../../components/form/FormScreen';
import { useSheet } from '../../../../hooks/useSheet';
import { layout } from '../../../../styles/layout';
import InvoiceTotalsCard from '../InvoiceTotalsCard';
import CustomerField from './CustomerField';
import DateFields from './DateFields';
import LinesField from './LinesField';
import MissingDetailsSheet from './MissingDetailsSheet';
import { useInvoiceForm } from './useInvoiceForm';

const SETTINGS_ERROR_CODES = ['vat_not_registered', 'vat_before_registration'];

export default function InvoiceForm({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingDetailsSheet = useSheet();
  const form = useInvoiceForm(draft, {
    onMissingDetails: missingDetailsSheet.open,
  });
  const totals = useMemo(
    () => calculateInvoiceTotals(form.values.lines),
    [form.values.lines],
  );
  const isSending = form.isSubmitting && form.intent?.shouldSend;
  const settingsAction = {
    label: t('invoices.openSettings'),
    onPress: () => navigation.navigate('CompanySettings'),
  };

  const actions = (
    <View style={layout.row}>
      <Button
        variant="secondary"
        label={t('invoices.saveDraft')}
        isLoading={form.isSubmitting && !isSending}
        onPress={() => form.submit({ shouldSend: false })}
      />
      <Button
        icon="send-outline"
        label={t('common.send')}
        isLoading={isSending}
        onPress={() => form.submit({ shouldSend: true })}
        style={layout.fill}
      />
    </View>
  );
  return (
    <FormScreen
      form={form}
      title={t(draft.version ? 'invoices.editDraft' : 'invoices.new')}
      actions={actions}
      errorAction={
        SETTINGS_ERROR_CODES.includes(form.formError?.code) && settingsAction
      }
    >
      <Card>
        <CustomerField />
        <DateFields />
      </Card>
      <LinesField />
      <InvoiceTotalsCard totals={totals} />
      {missingDetailsSheet.isOpen && (
        <MissingDetailsSheet
          onSaved={company =>
            missingDetailsSheet.closeThen(() =>
              form.submit({ shouldSend: true, company }),
            )
          }
          onClose={missingDetailsSheet.close}
        />
      )}
    </FormScreen>
  );
}
