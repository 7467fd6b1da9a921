import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import BarChart from '../../../../components/charts/BarChart';
import LargeAmount from '../../../../components/LargeAmount';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/spacing';
import ChangeBadge from './ChangeBadge';

export default function ReportChartCard({
  label,
  amount,
  previousAmount,
  periodButton,
  series,
  groups,
}) {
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
          <ChangeBadge amount={amount} previousAmount={previousAmount} />
        </View>
      </View>
      <BarChart label={label} series={series} groups={groups} />
    </Card>
  );
}

const styles = StyleSheet.create({
  periodButton: { flexShrink: 1, marginVertical: -spacing.sm },
});
