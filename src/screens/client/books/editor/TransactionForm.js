import { canCarryVat, listTaxTreatments } from '@marsa/domain/transactions';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ChipsField from '../../../../components/form/ChipsField';
import DateField from '../../../../components/form/DateField';
import FormScreen from '../../../../components/form/FormScreen';
import SelectField from '../../../../components/form/SelectField';
import TextField from '../../../../components/form/TextField';
import IconButton from '../../../../components/IconButton';
import Notice from '../../../../components/Notice';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import { useSheet } from '../../../../hooks/useSheet';
import { CATEGORIES_BY_DIRECTION, CATEGORY_ICONS } from '../categories';
import ReceiptCard from './ReceiptCard';
import TaxCard from './TaxCard';
import { useTransactionForm } from './useTransactionForm';

/** Returns `values` without a tax treatment or VAT that its category does not allow. */
function removeInapplicableTax(values) {
  const taxTreatment = listTaxTreatments(values).includes(values.taxTreatment)
    ? values.taxTreatment
    : null;
  const vatAmount = canCarryVat({ ...values, taxTreatment })
    ? values.vatAmount
    : '';
  return { ...values, taxTreatment, vatAmount };
}

export default function TransactionForm({ transaction }) {
  const { t } = useTranslation();
  const deleteSheet = useSheet();
  const { form, isSaved, refusalText, deleteTransaction } =
    useTransactionForm(transaction);
  const { direction } = form.values;
  const changeValues = changes =>
    form.setValues(removeInapplicableTax({ ...form.values, ...changes }));
  const categoryOptions = CATEGORIES_BY_DIRECTION[direction].map(value => ({
    value,
    icon: CATEGORY_ICONS[value],
    label: t(`books.categories.${direction}.${value}.title`),
    description: t(`books.categories.${direction}.${value}.description`),
  }));

  return (
    <FormScreen
      form={form}
      title={t(isSaved ? 'books.editTransaction' : 'books.addTransaction')}
      trailing={
        isSaved && (
          <IconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={deleteSheet.open}
          />
        )
      }
      actions={
        <>
          {refusalText && <Notice tone="danger" message={refusalText} />}
          <Button
            label={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card>
        <ChipsField
          name="direction"
          label={t('books.direction')}
          options={['expense', 'income'].map(value => ({
            value,
            label: t(`books.directions.${value}`),
          }))}
          onChange={value =>
            value !== direction &&
            changeValues({
              direction: value,
              category: null,
              taxTreatment: null,
            })
          }
        />
        <TextField
          name="amount"
          kind="decimal"
          label={t('books.amount')}
          suffix={t('common.currency')}
        />
        <SelectField
          name="category"
          label={t('books.category')}
          options={categoryOptions}
          onChange={category => changeValues({ category })}
        />
        <DateField name="date" label={t('common.date')} />
      </Card>
      <ReceiptCard form={form} />
      <TaxCard form={form} onChange={changeValues} />
      <Card>
        <TextField name="description" label={t('books.optionalDescription')} />
        <TextField
          name="counterparty"
          kind="name"
          label={t(`books.counterparty.${direction}`)}
          onDone={form.submit}
        />
      </Card>
      <ConfirmSheet
        isDestructive
        isOpen={deleteSheet.isOpen}
        icon="trash-can-outline"
        title={t('books.deleteTitle')}
        message={t('books.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteTransaction}
        onClose={deleteSheet.close}
      />
    </FormScreen>
  );
}
