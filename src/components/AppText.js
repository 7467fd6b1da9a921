import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../styles/colors';
import { getTextStyle } from '../styles/typography';
import { formatRtlText, hasArabicLetters } from '../utils/bidi';

const MAX_FONT_SCALE = 1.6;

/** `variant` and `weight` come from styles/typography. `secondary` is the grey text colour. */
export default function AppText({
  variant,
  weight,
  secondary,
  color = secondary ? colors.textSecondary : colors.text,
  style,
  children,
  ...props
}) {
  const { i18n } = useTranslation();
  const isString = typeof children === 'string';
  // A caller that sets its own direction, as for a chat message, needs no direction marks.
  const isRtlText =
    isString &&
    i18n.dir() === 'rtl' &&
    !StyleSheet.flatten(style)?.writingDirection;
  // Lato has no Arabic letters.
  const fontLanguage =
    isString && hasArabicLetters(children) ? 'ar' : i18n.language;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        getTextStyle(fontLanguage, variant, weight),
        { color, writingDirection: i18n.dir() },
        style,
      ]}
    >
      {isRtlText ? formatRtlText(children) : children}
    </Text>
  );
}
