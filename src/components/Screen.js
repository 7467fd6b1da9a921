import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { spacing } from '../styles/spacing';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen: safe areas, offline banner, header, body, and a footer that stays
 * above the keyboard. Other props go to ScreenHeader, unless `header` replaces it.
 */
export default function Screen({
  header,
  subheader,
  footer,
  isPlain,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isTabScreen ? 0 : insets.bottom;
  const backgroundColor = isPlain ? colors.surface : colors.background;
  return (
    <View
      style={[
        layout.fill,
        {
          paddingBottom,
          backgroundColor: footer ? colors.surface : backgroundColor,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <OfflineBanner />
          {header ?? <ScreenHeader isRoot={isTabScreen} {...headerProps} />}
          {subheader}
        </View>
        <View style={[layout.fill, { backgroundColor }]}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
