import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../styles/colors';
import { getTextStyle } from '../styles/typography';

/** A bare text input in the app's font. `isLtr` is for numbers, codes and addresses, which never reverse. */
export default function AppInput({ isLtr, style, ...props }) {
  const { i18n } = useTranslation();
  const { fontFamily, fontSize } = getTextStyle(
    i18n.language,
    'subheading',
    'regular',
  );
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[
        styles.input,
        { fontFamily, fontSize },
        i18n.dir() === 'rtl' && styles.rtl,
        isLtr && styles.ltr,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  rtl: { textAlign: 'right' },
  ltr: { writingDirection: 'ltr' },
});
