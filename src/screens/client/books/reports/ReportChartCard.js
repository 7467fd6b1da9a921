import { isZeroAmount } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import BarChart from '../../../../components/charts/BarChart';
import EmptyState from '../../../../components/EmptyState';
import LargeAmount from '../../../../components/LargeAmount';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/spacing';
import ChangeBadge from './ChangeBadge';

export default function ReportChartCard({
  label,
  amount,
  previousAmount,
  isInProgress,
  periodButton,
  series,
  groups,
}) {
  const { t } = useTranslation();
  const isEmpty = groups.every(group => group.amounts.every(isZeroAmount));
  return (
    <Card>
      <View>
        <View style={layout.spreadRow}>
          <AppText variant="caption" secondary>
            {label}
          </AppText>
          <View style={styles.periodButton}>{periodButton}</View>
        </View>
        <View style={layout.spreadRow}>
          <LargeAmount amount={amount} />
          <ChangeBadge
            amount={amount}
            previousAmount={previousAmount}
            isInProgress={isInProgress}
          />
        </View>
      </View>
      {isEmpty ? (
        <EmptyState
          isCompact
          icon="chart-bar"
          tone="neutral"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      ) : (
        <BarChart label={label} series={series} groups={groups} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  periodButton: { flexShrink: 1, marginVertical: -spacing.sm },
});
