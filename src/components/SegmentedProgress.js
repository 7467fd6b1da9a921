import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';

/** Decorative: nearby text states the progress. */
export default function SegmentedProgress({ segmentCount, filledCount }) {
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: segmentCount }, (_segment, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && styles.filled]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  filled: { backgroundColor: colors.primary },
});
