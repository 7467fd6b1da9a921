import { useTranslation } from 'react-i18next';
import { useIsOwner } from '../../../hooks/useSession';
import { usePeriodText } from '../../client/tax/usePeriodText';

function getNextStepName({ stage, missingDocumentCount }) {
  if (stage === 'submitted' && missingDocumentCount > 0) {
    return 'documents_missing';
  }
  if (stage === 'in_review' && missingDocumentCount > 0) {
    return 'review_incomplete';
  }
  return stage === 'awaiting_documents' && missingDocumentCount === 0
    ? 'documents_uploaded'
    : stage;
}

/** Returns a case's `title`, its `subject` (a trade name, a person or a tax period, if any) and its `nextStep` for the current user. */
export function useCaseText(serviceCase) {
  const { t } = useTranslation();
  const { formatRange } = usePeriodText();
  const isOwner = useIsOwner();
  const { type, formData, personName } = serviceCase;
  return {
    title: t(
      type === 'visa'
        ? `visaTypes.${formData.visaType}.title`
        : `services.types.${type}.title`,
    ),
    subject:
      personName ??
      formData.tradeNames?.[0] ??
      (formData.snapshot && formatRange(formData.snapshot)),
    nextStep: t(
      `${isOwner ? 'cases' : 'advisor'}.nextSteps.${getNextStepName(serviceCase)}`,
    ),
  };
}
