import { StyleSheet } from 'react-native';
import { spacing } from './spacing';

/** Arrangements that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  stack: { gap: spacing.md },
  screenContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  centeredText: { textAlign: 'center' },
  pressed: { opacity: 0.6 },
});
