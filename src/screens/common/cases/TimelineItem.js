import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';

const MARKERS = {
  done: { name: 'check-circle', color: colors.success },
  current: { name: 'record-circle', color: colors.primary },
  upcoming: { name: 'circle-outline', color: colors.border },
  rejected: { name: 'close-circle', color: colors.danger },
  cancelled: { name: 'minus-circle', color: colors.textSecondary },
};

/** One step of a vertical timeline. `state` is a key of MARKERS. */
export default function TimelineItem({
  state,
  title,
  caption,
  isLast,
  children,
}) {
  const isUpcoming = state === 'upcoming';
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <Icon {...MARKERS[state]} />
        {!isLast && (
          <View
            style={[styles.connector, state === 'done' && styles.doneConnector]}
          />
        )}
      </View>
      <View style={[layout.fill, styles.content, !isLast && styles.spaced]}>
        <View style={layout.spreadRow}>
          <AppText
            weight={isUpcoming ? 'regular' : 'bold'}
            secondary={isUpcoming}
          >
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" secondary>
              {caption}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.track },
  doneConnector: { backgroundColor: colors.success },
  content: { gap: spacing.xs },
  spaced: { paddingBottom: spacing.md },
});
