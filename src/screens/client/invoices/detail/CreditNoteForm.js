import {
  calculateCreditNoteTotals,
  creditLineSchema,
  creditNoteSchema,
  listRemainingCreditLines,
} from '@marsa/domain/creditNotes';
import { parseInput } from '@marsa/domain/fields';
import { getPostingDate } from '@marsa/domain/invoices';
import {
  isNegativeAmount,
  negateAmount,
  subtractAmounts,
} from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import DateField from '../../../../components/form/DateField';
import FormScreen from '../../../../components/form/FormScreen';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import Section from '../../../../components/Section';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';
import { useIssueCreditNote } from '../../../../hooks/useInvoices';
import { layout } from '../../../../styles/layout';
import { getCurrentDate } from '../../../../utils/currentDate';
import { showToast } from '../../../../utils/toast';
import InvoiceTotalsCard from '../InvoiceTotalsCard';

function CreditTotals({ invoice, lines }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const validLines = lines
    .filter(line => line.lineNet)
    .map(line => parseInput(creditLineSchema, line, { invoice }).values)
    .filter(Boolean);
  const totals = calculateCreditNoteTotals(invoice, validLines);
  const balanceAfter = subtractAmounts(invoice.balance, totals.total);
  return (
    <InvoiceTotalsCard
      totals={totals}
      totalLabel={t('invoices.creditNote.total')}
    >
      {isNegativeAmount(balanceAfter) ? (
        <ValueRow
          label={t('invoices.creditNote.creditAfter')}
          value={formatAmount(negateAmount(balanceAfter))}
        />
      ) : (
        <ValueRow
          label={t('invoices.creditNote.balanceAfter')}
          value={formatAmount(balanceAfter)}
        />
      )}
    </InvoiceTotalsCard>
  );
}

export default function CreditNoteForm({ invoice: latestInvoice }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useNavigation();
  const issueCreditNote = useIssueCreditNote();
  // A refetch after a lost response would count this credit note twice and block its retry.
  const [invoice] = useState(latestInvoice);
  const [remainingLines] = useState(() => listRemainingCreditLines(invoice));
  const currentDate = getCurrentDate();
  const form = useForm({
    schema: creditNoteSchema,
    context: { invoice, currentDate },
    initialValues: {
      id: createUuid(),
      date: currentDate,
      reason: '',
      lines: remainingLines.map(line => ({ ...line, lineNet: '' })),
    },
    onSubmit: values =>
      issueCreditNote.mutateAsync({
        ...values,
        id: form.values.id,
        invoiceId: invoice.id,
      }),
    onSuccess: ({ number }) => {
      showToast(t('invoices.creditNote.done', { number }));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('invoices.creditNote.title')}
      subtitle={`${invoice.number} · ${invoice.customerName}`}
      submitLabel={t('invoices.creditNote.submit')}
    >
      <Card>
        <TextField
          name="reason"
          label={t('invoices.creditNote.reason')}
          hint={t('invoices.creditNote.reasonHint')}
        />
        <DateField
          name="date"
          label={t('common.date')}
          minDate={getPostingDate(invoice)}
          maxDate={currentDate}
        />
      </Card>
      <Section
        title={t('invoices.items')}
        action={{
          label: t('invoices.creditNote.creditAll'),
          onPress: () => form.setValue('lines', remainingLines),
        }}
      >
        <Card>
          {remainingLines.map(({ invoiceLineId, lineNet }, index) => {
            const { description, vatRate } = invoice.lines.find(
              line => line.id === invoiceLineId,
            );
            return (
              <View key={invoiceLineId} style={layout.stack}>
                <AppText weight="bold">{description}</AppText>
                <TextField
                  name={`lines[${index}].lineNet`}
                  kind="decimal"
                  label={t('invoices.creditNote.lineAmount')}
                  hint={`${t('invoices.upTo', { amount: formatAmount(lineNet) })} · ${t(`invoices.vatRates.${vatRate}`)}`}
                />
              </View>
            );
          })}
        </Card>
      </Section>
      <CreditTotals invoice={invoice} lines={form.values.lines} />
    </FormScreen>
  );
}
