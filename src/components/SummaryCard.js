import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { radius, spacing } from '../styles/spacing';
import AppText from './AppText';
import Card from './Card';
import LargeAmount from './LargeAmount';

/** The dark card that leads a screen with one amount. */
export default function SummaryCard({
  label,
  amount,
  badge,
  children,
  ...props
}) {
  return (
    <Card {...props} style={styles.card}>
      <View>
        <View style={layout.spreadRow}>
          <AppText
            variant="caption"
            color={colors.inverseTextSecondary}
            style={styles.label}
          >
            {label}
          </AppText>
          {badge}
        </View>
        <LargeAmount amount={amount} isInverse />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.summary,
    backgroundColor: colors.inverseSurface,
  },
});
