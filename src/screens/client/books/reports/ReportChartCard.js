import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import BarChart from '../../../../components/charts/BarChart';
import LargeAmount from '../../../../components/LargeAmount';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/spacing';

export default function ReportChartCard({
  label,
  amount,
  periodButton,
  series,
  groups,
}) {
  return (
    <Card>
      <View>
        <View style={[layout.spreadRow, styles.header]}>
          <AppText variant="caption" secondary>
            {label}
          </AppText>
          {periodButton}
        </View>
        <LargeAmount amount={amount} />
      </View>
      <BarChart label={label} series={series} groups={groups} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm },
});
