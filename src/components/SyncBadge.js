import { useTranslation } from 'react-i18next';
import Badge from './Badge';

/** Marks a record that is still in the sync queue. */
export default function SyncBadge({ syncState }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`sync.states.${syncState}`)}
      tone={syncState === 'refused' ? 'danger' : 'neutral'}
    />
  );
}
