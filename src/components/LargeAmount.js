import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useIsRtl } from '../hooks/useLanguage';
import { colors } from '../styles/colors';
import AppText from './AppText';

const MAX_FULL_SIZE_LENGTH = 12;

export default function LargeAmount({ amount, isInverse }) {
  const { t } = useTranslation();
  const amountText = useFormat().formatAmount(amount);
  return (
    <View style={[styles.row, useIsRtl() && styles.currencyLast]}>
      <AppText
        variant="subheading"
        color={isInverse ? colors.inverseTextSecondary : colors.textSecondary}
      >
        {t('common.currency')}
      </AppText>
      <AppText
        variant={amountText.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'amount'}
        color={isInverse ? colors.inverseText : colors.text}
      >
        {amountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  currencyLast: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
});
