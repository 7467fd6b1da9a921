import { parseDecimal } from '@marsa/domain/input';
import { canCarryVat, transactionSchema } from '@marsa/domain/transactions';
import { calculateVatInGross } from '@marsa/domain/vat';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChipsField from '../../../components/form/ChipsField';
import DateField from '../../../components/form/DateField';
import FormScreen from '../../../components/form/FormScreen';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { useCompany } from '../../../hooks/useCompanies';
import { useTransactionWrites } from '../../../hooks/useTransactions';
import { getCurrentDate } from '../../../utils/currentDate';
import { showSavedToast } from '../../../utils/toast';
import { CATEGORIES_BY_DIRECTION, CATEGORY_ICONS } from './categories';

export default function TransactionEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const { saveRecord } = useTransactionWrites();
  const form = useForm({
    schema: transactionSchema,
    context: { company: useCompany() },
    initialValues: {
      id: createUuid(),
      direction: 'expense',
      date: getCurrentDate(),
      amount: '',
      vatAmount: '',
    },
    onSubmit: values => saveRecord({ ...values, id: form.values.id }),
    onSuccess: result => {
      showSavedToast(t, result, t('books.transactionSaved'));
      navigation.goBack();
    },
  });
  const { direction, amount, vatAmount } = form.values;
  const parsedAmount = parseDecimal(amount).value;
  const categoryOptions = CATEGORIES_BY_DIRECTION[direction].map(value => ({
    value,
    icon: CATEGORY_ICONS[value],
    label: t(`books.categories.${direction}.${value}.title`),
    description: t(`books.categories.${direction}.${value}.description`),
  }));

  return (
    <FormScreen
      form={form}
      title={t('books.addTransaction')}
      submitLabel={t('common.save')}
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
            form.setValues({ direction: value, category: null })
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
          onChange={category =>
            form.setValues({
              category,
              vatAmount: canCarryVat({ category }) ? vatAmount : '',
            })
          }
        />
        <DateField name="date" label={t('common.date')} />
      </Card>
      {canCarryVat(form.values) && (
        <Card>
          <TextField
            name="vatAmount"
            kind="decimal"
            label={t('books.vatAmount')}
            suffix={t('common.currency')}
            hint={t('books.vatAmountHint')}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('books.includesVat')}
            isDisabled={!parsedAmount}
            onPress={() =>
              form.setValue('vatAmount', calculateVatInGross(parsedAmount))
            }
          />
        </Card>
      )}
      <Card>
        <TextField name="description" label={t('books.optionalDescription')} />
        <TextField
          name="counterparty"
          kind="name"
          label={t(`books.counterparty.${direction}`)}
          onDone={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
