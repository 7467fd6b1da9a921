import { corporateTaxInputsSchema } from '@marsa/domain/taxForms';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import FormSheet from '../../../components/form/FormSheet';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import { useSetCorporateTaxInputs } from '../../../hooks/useTax';
import { showToast } from '../../../utils/toast';

function InputsSheet({ summary, onClose }) {
  const { t } = useTranslation();
  const setInputs = useSetCorporateTaxInputs();
  const form = useForm({
    schema: corporateTaxInputsSchema,
    initialValues: summary.inputs,
    onSubmit: values =>
      setInputs.mutateAsync({ ...values, taxPeriodId: summary.id }),
    onSuccess: () => {
      showToast(t('tax.inputs.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('tax.inputs.title')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        name="lossesBroughtForward"
        kind="decimal"
        label={t('tax.inputs.losses')}
        hint={t('tax.inputs.lossesHint')}
        suffix={t('common.currency')}
        onDone={form.submit}
      />
      <SwitchField
        name="hasEarlierRevenueAboveLimit"
        label={t('tax.inputs.earlierRevenue')}
        hint={t('tax.inputs.earlierRevenueHint')}
      />
    </FormSheet>
  );
}

/** What the estimate needs to know about the years before this one. */
export default function CorporateTaxInputsCard({ summary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const sheet = useSheet();
  const canEdit = useIsOwner() && summary.canConfirmFigures;
  return (
    <>
      <Card isList>
        <ListRow
          icon="history"
          title={t('tax.inputs.title')}
          subtitle={`${t('tax.inputs.losses')}: ${formatMoney(summary.corporateTax.lossesBroughtForward)}`}
          onPress={canEdit ? sheet.open : undefined}
        />
      </Card>
      {sheet.isOpen && <InputsSheet summary={summary} onClose={sheet.close} />}
    </>
  );
}
