import { periodSchema } from '@marsa/domain/periods';
import { useTranslation } from 'react-i18next';
import DateField from '../../../../components/form/DateField';
import FormSheet from '../../../../components/form/FormSheet';
import { useForm } from '../../../../components/form/useForm';

export default function CustomPeriodSheet({
  initialPeriod,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useForm({
    schema: periodSchema,
    initialValues: initialPeriod,
    onSubmit: onSelect,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('reports.periods.custom')}
      submitLabel={t('reports.applyPeriod')}
      onClose={onClose}
    >
      <DateField name="startDate" label={t('reports.startDate')} />
      <DateField name="endDate" label={t('reports.endDate')} />
    </FormSheet>
  );
}
