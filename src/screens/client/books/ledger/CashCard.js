import { isNegativeAmount } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import ErrorNotice from '../../../../components/ErrorNotice';
import Icon from '../../../../components/Icon';
import Skeleton from '../../../../components/Skeleton';
import SummaryCard from '../../../../components/SummaryCard';
import { useFormat } from '../../../../hooks/useFormat';
import { useSheet } from '../../../../hooks/useSheet';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/spacing';
import AvailableCashSheet from './AvailableCashSheet';

/** `query` is the result of useCashPosition. */
export default function CashCard({ query }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const sheet = useSheet();
  const position = query.data;
  if (!position) {
    return query.error ? (
      <ErrorNotice
        error="cash_unavailable"
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    ) : (
      <Skeleton blockHeight={126} rowCount={0} />
    );
  }
  const { cash, availableCash } = position;
  return (
    <>
      <SummaryCard label={t('books.cash')} amount={cash} onPress={sheet.open}>
        <View style={styles.footer}>
          <View style={[layout.spreadRow, layout.fill]}>
            <AppText color={colors.inverseTextSecondary}>
              {t('books.availableCash')}
            </AppText>
            <AppText
              weight="bold"
              color={
                isNegativeAmount(availableCash)
                  ? colors.inverseDanger
                  : colors.inverseText
              }
            >
              {formatAmount(availableCash)}
            </AppText>
          </View>
          <Icon
            name="information-outline"
            size={18}
            color={colors.inverseTextSecondary}
          />
        </View>
      </SummaryCard>
      <AvailableCashSheet sheet={sheet} position={position} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.inverseTrack,
  },
});
