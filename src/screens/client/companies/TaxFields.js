import { getDefaultVatPeriodEnd } from '@marsa/domain/companies';
import { getMonthEnd, listMonthStarts } from '@marsa/domain/dates';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import DateField from '../../../components/form/DateField';
import { useFormContext } from '../../../components/form/FormContext';
import SelectField from '../../../components/form/SelectField';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import Section from '../../../components/Section';
import { useFormat } from '../../../hooks/useFormat';
import { getCurrentDate } from '../../../utils/currentDate';

export default function TaxFields({ children }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { values, setValue, setValues } = useFormContext();
  // Only the month of a financial year end counts, so the options share the stored value's year.
  const year = values.financialYearEnd.slice(0, 4);
  const yearEndOptions = listMonthStarts(`${year}-01-01`, `${year}-12-31`).map(
    month => ({
      value: getMonthEnd(month),
      label: t('company.endOfMonth', { month: formatDate(month, 'MMMM') }),
    }),
  );

  return (
    <Section title={t('company.taxSection')}>
      <Card>
        <SwitchField
          name="vatRegistered"
          label={t('company.vatRegistered')}
          hint={t('company.vatRegisteredHint')}
        />
        {values.vatRegistered && (
          <>
            <DateField
              name="vatRegistrationDate"
              label={t('company.vatRegistrationDate')}
              onChange={date =>
                setValues({
                  vatRegistrationDate: date,
                  vatPeriodEnd: getDefaultVatPeriodEnd(date, getCurrentDate()),
                })
              }
            />
            <DateField
              name="vatPeriodEnd"
              label={t('company.vatPeriodEnd')}
              hint={t('company.vatPeriodEndHint')}
              onChange={date => setValue('vatPeriodEnd', getMonthEnd(date))}
            />
          </>
        )}
        <TextField
          name="trn"
          kind="digits"
          label={t('company.optionalTrn')}
          hint={t('company.trnHint')}
        />
        <SelectField
          name="financialYearEnd"
          label={t('company.financialYearEnd')}
          options={yearEndOptions}
        />
        <SwitchField name="ctRegistered" label={t('company.ctRegistered')} />
        {children}
      </Card>
    </Section>
  );
}
