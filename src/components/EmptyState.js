import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { spacing } from '../styles/spacing';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** `action` holds Button props. `isCompact` fits it inside a card. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  isCompact,
}) {
  return (
    <View style={[styles.state, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 96} isRound />
      <AppText role="heading" variant="heading" style={layout.centeredText}>
        {title}
      </AppText>
      {message ? (
        <AppText secondary style={layout.centeredText}>
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button isCompact={isCompact} {...action} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 32,
  },
  compact: { paddingVertical: spacing.sm },
  action: { marginTop: spacing.sm },
});
