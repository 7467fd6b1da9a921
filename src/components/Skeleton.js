import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { radius, spacing } from '../styles/spacing';
import Card from './Card';

/** Placeholder rows, below one block of `blockHeight` when the content leads with a summary or chart. */
export default function Skeleton({ rowCount = 4, blockHeight }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={layout.stack}
    >
      {blockHeight && <View style={[styles.block, { height: blockHeight }]} />}
      {Array.from({ length: rowCount }, (_row, index) => (
        <Card key={index} style={layout.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.summary, backgroundColor: colors.track },
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    backgroundColor: colors.divider,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '70%',
    height: 12,
    borderRadius: radius.badge,
    backgroundColor: colors.track,
  },
  shortLine: { width: '40%', backgroundColor: colors.divider },
});
