import { getCaseTurn } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import { useIsOwner } from '../../../hooks/useSession';
import { usePeriodText } from '../../client/tax/usePeriodText';

/** Returns a case's `title`, its `subject` (a trade name, a person or a tax period, if any) and its `nextStep` for the current user. */
export function useCaseText(serviceCase) {
  const { t } = useTranslation();
  const { formatRange } = usePeriodText();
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
    subject:
      personName ??
      formData.tradeNames?.[0] ??
      (formData.snapshot && formatRange(formData.snapshot)),
    nextStep: t(`${isOwner ? 'cases' : 'advisor'}.nextSteps.${stepName}`),
  };
}
