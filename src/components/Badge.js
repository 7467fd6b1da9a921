import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import AppText from './AppText';

export default function Badge({ label, tone = 'neutral' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="small" weight="bold" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
});
