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
import FormationNotice from '../FormationNotice';
import InvoiceTotalsCard from '../InvoiceTotalsCard';
import CustomerField from './CustomerField';
import DateFields from './DateFields';
import DraftActions from './DraftActions';
import LinesField from './LinesField';
import MissingDetailsSheet from './MissingDetailsSheet';
import OptionalFields from './OptionalFields';
import RefusalNotice from './RefusalNotice';
import { useInvoiceForm } from './useInvoiceForm';

const SETTINGS_ERROR_CODES = ['vat_not_registered', 'vat_before_registration'];

export default function InvoiceForm({ draft, latestDraft, onReload }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingDetailsSheet = useSheet();
  const form = useInvoiceForm(draft, {
    latestDraft,
    onReload,
    onMissingDetails: missingDetailsSheet.open,
  });
  const totals = useMemo(
    () => calculateInvoiceTotals(form.values.lines),
    [form.values.lines],
  );
  const isRunning = action =>
    form.isSubmitting && form.intent?.action === action;
  const settingsAction = {
    label: t('invoices.openSettings'),
    onPress: () => navigation.navigate('CompanySettings'),
  };

  const actions = (
    <View style={layout.row}>
      <Button
        variant="secondary"
        label={t('invoices.saveDraft')}
        isLoading={isRunning('save')}
        onPress={() => form.submit({ action: 'save' })}
        style={layout.fill}
      />
      <Button
        icon="send-outline"
        label={t('common.send')}
        isLoading={isRunning('send')}
        onPress={() => form.submit({ action: 'send' })}
        style={layout.fill}
      />
    </View>
  );
  return (
    <FormScreen
      form={form}
      title={t(draft.version ? 'invoices.editDraft' : 'invoices.new')}
      trailing={
        <Button
          variant="link"
          label={t('invoices.preview')}
          isLoading={isRunning('preview')}
          onPress={() => form.submit({ action: 'preview' })}
        />
      }
      actions={actions}
      errorAction={
        SETTINGS_ERROR_CODES.includes(form.formError?.code) && settingsAction
      }
    >
      <FormationNotice />
      <RefusalNotice invoiceId={draft.id} />
      <Card>
        <CustomerField />
        <DateFields />
      </Card>
      <LinesField />
      <InvoiceTotalsCard totals={totals} />
      <OptionalFields />
      {form.savedDraft && <DraftActions draft={form.savedDraft} />}
      {missingDetailsSheet.isOpen && (
        <MissingDetailsSheet
          onSaved={company =>
            missingDetailsSheet.closeThen(() =>
              form.submit({ action: 'send', company }),
            )
          }
          onClose={missingDetailsSheet.close}
        />
      )}
    </FormScreen>
  );
}
