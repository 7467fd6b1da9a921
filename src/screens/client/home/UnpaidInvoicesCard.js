import { isPositiveAmount } from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import SummaryCard from '../../../components/SummaryCard';
import { useFormat } from '../../../hooks/useFormat';
import { useUnpaidTotals } from '../../../hooks/useInvoices';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { radius, spacing } from '../../../styles/spacing';

function UnpaidSplit({ totals }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const parts = [
    {
      textKey: 'home.overdue',
      amount: totals.overdueTotal,
      backgroundColor: colors.inverseDanger,
    },
    {
      textKey: 'home.notDue',
      amount: totals.notDueTotal,
      backgroundColor: colors.primary,
    },
  ];
  return (
    <>
      <View style={styles.bar}>
        {parts
          .filter(part => isPositiveAmount(part.amount))
          .map(({ textKey, amount, backgroundColor }) => (
            <View
              key={textKey}
              style={[
                styles.segment,
                { flex: (100 * amount) / totals.unpaidTotal, backgroundColor },
              ]}
            />
          ))}
      </View>
      <View style={layout.spreadRow}>
        {parts.map(({ textKey, amount }) => (
          <AppText
            key={textKey}
            variant="caption"
            color={colors.inverseTextSecondary}
          >
            {t(textKey, { amount: formatAmount(amount) })}
          </AppText>
        ))}
      </View>
    </>
  );
}

export default function UnpaidInvoicesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryView
      isCompact
      query={useUnpaidTotals()}
      skeleton={<Skeleton rowCount={0} blockHeight={130} />}
    >
      {totals => (
        <SummaryCard
          label={t('home.unpaidInvoices')}
          amount={totals.unpaidTotal}
          onPress={() => navigation.navigate('Invoices')}
        >
          {isPositiveAmount(totals.unpaidTotal) ? (
            <UnpaidSplit totals={totals} />
          ) : (
            <AppText variant="caption" color={colors.inverseTextSecondary}>
              {t('home.nothingUnpaid')}
            </AppText>
          )}
        </SummaryCard>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  segment: { minWidth: 6, height: 6, borderRadius: radius.round },
});
