import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { spacing } from '../styles/spacing';
import AppText from './AppText';
import IconButton from './IconButton';

/** A root screen has a large title and no back button. The title keeps its size, as in the system's navigation bars. */
export default function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
  isRoot,
  onBack,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = !isRoot && navigation.canGoBack();
  return (
    <View style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-left"
          size={28}
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      {leading}
      <View style={layout.fill}>
        <AppText
          role="heading"
          variant={hasBackButton ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" secondary numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  withBackButton: { paddingStart: spacing.xs },
});
