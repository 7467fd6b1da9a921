import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/colors';
import { layout } from '../styles/layout';
import { radius, spacing } from '../styles/spacing';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const ICONS = {
  danger: 'alert-circle-outline',
  primary: 'alert-outline',
  success: 'check-circle-outline',
};

/** A tinted message. `action` is `{ label, onPress }`. */
export default function Notice({ message, tone = 'info', action }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon
        name={ICONS[tone] ?? 'information-outline'}
        size={20}
        color={color}
      />
      <AppText
        variant="caption"
        weight="bold"
        color={color}
        style={layout.fill}
      >
        {message}
      </AppText>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  action: { marginVertical: -10 },
});
