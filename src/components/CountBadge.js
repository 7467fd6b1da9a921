import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius } from '../styles/spacing';
import AppText from './AppText';

const MAX_COUNT = 99;

/** An unread count, and nothing at zero. `label` is what a screen reader says. */
export default function CountBadge({ count, label, style }) {
  return count > 0 ? (
    <View role="img" aria-label={label} style={[styles.badge, style]}>
      <AppText
        variant="small"
        weight="black"
        maxFontSizeMultiplier={1}
        style={styles.text}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  text: { lineHeight: 18 },
});
