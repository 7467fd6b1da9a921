import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/colors';
import { getErrorText } from '../../utils/errorText';
import AppText from '../AppText';

/** The line under a field: its error, or else its hint. */
export default function FieldMessage({ errorCode, hint }) {
  const { t } = useTranslation();
  if (errorCode) {
    return (
      <AppText role="alert" variant="caption" color={colors.danger}>
        {getErrorText(t, errorCode)}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" secondary>
      {hint}
    </AppText>
  ) : null;
}
