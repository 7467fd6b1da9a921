import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

const STAGE_TONES = {
  submitted: 'neutral',
  in_review: 'info',
  awaiting_documents: 'primary',
  with_authority: 'info',
  approved: 'success',
  completed: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export default function StageBadge({ stage }) {
  const { t } = useTranslation();
  return <Badge label={t(`cases.stages.${stage}`)} tone={STAGE_TONES[stage]} />;
}
