import { getCaseTurn } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import { useIsOwner } from '../../../hooks/useSession';

/** Returns a case's `title`, its `subject` (a trade name or a person, if any) and its `nextStep` for the current user. */
export function useCaseText(serviceCase) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const { type, stage, formData, personName } = serviceCase;
  const hasAllDocuments =
    stage === 'awaiting_documents' && getCaseTurn(serviceCase) === 'advisor';
  const stepName = hasAllDocuments ? 'documents_uploaded' : stage;
  return {
    title: t(
      type === 'visa'
        ? `visaTypes.${formData.visaType}.title`
        : `services.types.${type}.title`,
    ),
    subject: personName ?? formData.tradeNames?.[0],
    nextStep: t(`${isOwner ? 'cases' : 'advisor'}.nextSteps.${stepName}`),
  };
}
