import { CASE_RESULTS } from '@marsa/domain/caseResults';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import DateField from '../../../../components/form/DateField';
import FormScreen from '../../../../components/form/FormScreen';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import Notice from '../../../../components/Notice';
import { useCase, useChangeCaseStage } from '../../../../hooks/useCases';
import { getCurrentDate } from '../../../../utils/currentDate';
import { joinDetails } from '../../../../utils/text';
import { showToast } from '../../../../utils/toast';
import { useCaseText } from '../useCaseText';
import { RESULT_FIELD_KINDS } from './resultFields';
import ResultFileSection from './ResultFileSection';

/** The advisor completes a case here. It opens from Case Detail, which has loaded the case. */
export default function CaseResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const serviceCase = useCase(route.params.caseId).data;
  const { title, subject } = useCaseText(serviceCase);
  const changeStage = useChangeCaseStage();
  const { schema, fileKind } = CASE_RESULTS[serviceCase.type];
  const form = useForm({
    schema,
    context: { currentDate: getCurrentDate() },
    initialValues: { legalName: serviceCase.formData.tradeNames?.[0] },
    onSubmit: result =>
      changeStage.mutateAsync({
        caseId: serviceCase.id,
        stage: 'completed',
        result,
      }),
    onSuccess: () => {
      showToast(t('advisor.completed'));
      navigation.goBack();
    },
  });

  function renderField(name) {
    const kind = RESULT_FIELD_KINDS[name];
    const label = t(`cases.resultFields.${name}`);
    return kind === 'date' ? (
      <DateField key={name} name={name} label={label} />
    ) : (
      <TextField key={name} name={name} kind={kind} label={label} />
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('advisor.moves.completed.action')}
      subtitle={joinDetails(t, [title, subject])}
      submitLabel={t('advisor.moves.completed.action')}
    >
      <Notice message={t(`advisor.resultEffects.${serviceCase.type}`)} />
      <Card>{Object.keys(schema.fields).map(renderField)}</Card>
      {fileKind && (
        <ResultFileSection serviceCase={serviceCase} kind={fileKind} />
      )}
    </FormScreen>
  );
}
