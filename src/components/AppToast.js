import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import AppText from './AppText';
import Icon from './Icon';

// Above a footer or a tab bar with its floating button, so that it covers no action.
const BOTTOM_CLEARANCE = 140;

function ToastBody({ icon, iconColor, message }) {
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText color={colors.inverseText} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible ? (
      <ToastBody
        icon="check-circle"
        iconColor={colors.primary}
        message={text1}
      />
    ) : null,
  error: ({ text1, isVisible }) =>
    isVisible ? (
      <ToastBody
        icon="alert-circle"
        iconColor={colors.inverseDanger}
        message={text1}
      />
    ) : null,
};

/** `isAboveSheet` puts it at the top, where it covers none of a sheet's fields. */
export default function AppToast({ isAboveSheet }) {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position={isAboveSheet ? 'top' : 'bottom'}
      topOffset={insets.top + spacing.lg}
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
