import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { colors } from '../styles/colors';
import { getTextStyle } from '../styles/typography';

const MAX_FONT_SCALE = 1.6;

/** `variant` and `weight` come from styles/typography. `secondary` is the grey text colour. */
export default function AppText({
  variant,
  weight,
  secondary,
  color = secondary ? colors.textSecondary : colors.text,
  style,
  ...props
}) {
  const { i18n } = useTranslation();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        getTextStyle(i18n.language, variant, weight),
        { color, writingDirection: i18n.dir() },
        style,
      ]}
    />
  );
}
