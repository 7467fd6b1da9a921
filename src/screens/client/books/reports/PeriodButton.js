import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import { colors } from '../../../../styles/colors';
import { sizes } from '../../../../styles/spacing';
import { usePeriodText } from '../periods/usePeriodText';

export default function PeriodButton({ period, onPress }) {
  const { t } = useTranslation();
  const periodText = usePeriodText()(period);
  return (
    <Touchable
      aria-label={`${t('reports.period')}: ${periodText}`}
      onPress={onPress}
      style={styles.button}
    >
      <AppText weight="bold" color={colors.primaryText} style={styles.text}>
        {periodText}
      </AppText>
      <Icon name="chevron-down" size={20} color={colors.primaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  text: { flexShrink: 1 },
});
