import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { radius, spacing } from '../../styles/spacing';
import { restoreToast } from '../../utils/toast';
import AppText from '../AppText';
import AppToast from '../AppToast';
import IconButton from '../IconButton';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;

function OpenSheet({
  title,
  label = title,
  footer,
  isTall,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [translateY]);

  useEffect(() => restoreToast, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            isTall && layout.fill,
            {
              paddingBottom: insets.bottom + spacing.lg,
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.handle} />
          {title ? (
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={layout.fill}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                color={colors.textSecondary}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          ) : null}
          <View style={[styles.body, isTall && layout.fill]}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <AppToast isAboveSheet />
    </Modal>
  );
}

/** Its content is mounted only while it is open. Without a `title`, pass an accessibility `label`. */
export default function BottomSheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingBottom: spacing.xs,
  },
  body: { flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
