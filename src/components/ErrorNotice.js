import { useTranslation } from 'react-i18next';
import { getErrorText } from '../utils/errorText';
import Notice from './Notice';

/** Shows an ApiError or an error code in the user's words, and nothing without one. */
export default function ErrorNotice({ error, action }) {
  const { t } = useTranslation();
  return error ? (
    <Notice tone="danger" message={getErrorText(t, error)} action={action} />
  ) : null;
}
