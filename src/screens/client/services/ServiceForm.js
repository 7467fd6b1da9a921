import { useTranslation } from 'react-i18next';
import StepForm from '../../../components/form/StepForm';
import { useUser } from '../../../hooks/useSession';
import { SERVICE_FORMS } from './forms';
import ServiceIntro from './ServiceIntro';

/** The step form of service `type`. `prefill` is partial form data; other props go to StepForm. */
export default function ServiceForm({
  type,
  company,
  prefill,
  ...stepFormProps
}) {
  const { t } = useTranslation();
  const user = useUser();
  const { schema, steps, getInitialValues } = SERVICE_FORMS[type];
  return (
    <StepForm
      key={stepFormProps.progressName}
      title={t(`services.types.${type}.title`)}
      intro={<ServiceIntro type={type} />}
      schema={schema}
      steps={steps}
      initialValues={{ ...getInitialValues({ company, user }), ...prefill }}
      {...stepFormProps}
    />
  );
}
