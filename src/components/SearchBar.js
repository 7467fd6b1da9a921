import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import AppInput from './AppInput';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchBar({
  label,
  value,
  onChangeText,
  isOnSurface,
  autoFocus,
}) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, isOnSurface && styles.onSurface]}>
      <Icon name="magnify" color={colors.textSecondary} />
      <AppInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        maxLength={200}
        autoCorrect={false}
        returnKeyType="search"
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={18}
          color={colors.textSecondary}
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingStart: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.background },
});
