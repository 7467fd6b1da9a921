import { parseDecimal } from '@marsa/domain/input';
import {
  canCarryVat,
  isSale,
  listTaxTreatments,
} from '@marsa/domain/transactions';
import { calculateVatInGross } from '@marsa/domain/vat';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import SelectField from '../../../../components/form/SelectField';
import TextField from '../../../../components/form/TextField';

export default function TaxCard({ form, onChange }) {
  const { t } = useTranslation();
  const { values } = form;
  const parsedAmount = parseDecimal(values.amount).value;
  const treatments = listTaxTreatments(values);
  if (treatments.length === 0) {
    return null;
  }
  const defaultName = isSale(values) ? 'ordinarySale' : 'ordinaryCost';
  const options = [null, ...treatments].map(value => ({
    value,
    label: t(`books.treatments.${value ?? defaultName}.title`),
    description: t(`books.treatments.${value ?? defaultName}.description`),
  }));
  return (
    <Card>
      <SelectField
        name="taxTreatment"
        label={t('books.taxTreatment')}
        options={options}
        hint={
          values.taxTreatment &&
          t(`books.treatments.${values.taxTreatment}.description`)
        }
        onChange={taxTreatment => onChange({ taxTreatment })}
      />
      {canCarryVat(values) && (
        <>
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
        </>
      )}
    </Card>
  );
}
