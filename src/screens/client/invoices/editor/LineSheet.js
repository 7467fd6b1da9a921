import { parseInput } from '@marsa/domain/fields';
import {
  calculateInvoiceTotals,
  invoiceLineSchema,
  VAT_RATES,
} from '@marsa/domain/invoices';
import { STANDARD_VAT_RATE } from '@marsa/domain/vat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChipsField from '../../../../components/form/ChipsField';
import FormSheet from '../../../../components/form/FormSheet';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import ValueRow from '../../../../components/ValueRow';
import { useCompany } from '../../../../hooks/useCompanies';
import { useFormat } from '../../../../hooks/useFormat';
import { layout } from '../../../../styles/layout';
import LineSuggestions from './LineSuggestions';

const amountsSchema = invoiceLineSchema.omit(['description']);

/** Edits `line`, or a new line when it is undefined. */
export default function LineSheet({
  line,
  suggestions,
  onSave,
  onRemove,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { vatRegistered } = useCompany();
  const form = useForm({
    schema: invoiceLineSchema,
    initialValues: line ?? {
      description: '',
      qty: '1',
      unitPrice: '',
      vatRate: vatRegistered ? STANDARD_VAT_RATE : 'none',
    },
    onSubmit: onSave,
  });
  const vatRates = VAT_RATES.filter(
    rate => rate !== 'none' || !vatRegistered || line?.vatRate === 'none',
  );
  const { values: amounts } = parseInput(amountsSchema, form.values);

  return (
    <FormSheet
      form={form}
      title={t(line ? 'invoices.editItem' : 'invoices.addItem')}
      submitLabel={t('common.done')}
      secondaryAction={line && { label: t('common.remove'), onPress: onRemove }}
      onClose={onClose}
    >
      <TextField
        name="description"
        label={t('common.description')}
        autoFocus={!line}
      />
      {!line && (
        <LineSuggestions
          suggestions={suggestions.filter(({ vatRate }) =>
            vatRates.includes(vatRate),
          )}
        />
      )}
      <View style={layout.fieldRow}>
        <TextField
          name="qty"
          kind="decimal"
          label={t('invoices.quantity')}
          style={layout.fill}
        />
        <TextField
          name="unitPrice"
          kind="decimal"
          label={t('invoices.unitPrice')}
          onDone={form.submit}
          style={layout.fill}
        />
      </View>
      <ChipsField
        name="vatRate"
        label={t('invoices.vatRate')}
        hint={t('invoices.vatRateHint')}
        options={vatRates.map(value => ({
          value,
          label: t(`invoices.vatRates.${value}`),
        }))}
      />
      <ValueRow
        isTotal
        label={t('invoices.itemTotal')}
        value={formatMoney(
          calculateInvoiceTotals(amounts ? [amounts] : []).total,
        )}
      />
    </FormSheet>
  );
}
