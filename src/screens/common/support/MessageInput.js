import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppInput from '../../../components/AppInput';
import AppText from '../../../components/AppText';
import { colors } from '../../../styles/colors';
import { sizes, spacing } from '../../../styles/spacing';
import { getTextStyle } from '../../../styles/typography';

const MAX_VISIBLE_LINES = 5;

/** A multiline input that grows with its text: an invisible copy of the text sets its height. */
export default function MessageInput({ value, onChangeText }) {
  const { t, i18n } = useTranslation();
  const { lineHeight } = getTextStyle(i18n.language, 'subheading');
  return (
    <View style={styles.frame}>
      <AppText
        aria-hidden
        variant="subheading"
        weight="regular"
        numberOfLines={MAX_VISIBLE_LINES}
        style={[styles.text, styles.sizer]}
      >
        {`${value}\u200B`}
      </AppText>
      <AppInput
        multiline
        aria-label={t('support.write')}
        placeholder={t('support.write')}
        textAlignVertical="top"
        value={value}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.text, { lineHeight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.divider,
  },
  text: { paddingHorizontal: spacing.lg, paddingTop: 11, paddingBottom: 11 },
  sizer: { opacity: 0 },
});
