import { codeRequestSchema } from '@marsa/domain/auth';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { requestSignInCode } from '../../api/auth';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormBody from '../../components/form/FormBody';
import TextField from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import Notice from '../../components/Notice';
import SailMark from '../../components/SailMark';
import Touchable from '../../components/Touchable';
import { useChangeLanguage } from '../../hooks/useLanguage';
import { useApiClient } from '../../hooks/useSession';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/spacing';
import Skyline from './Skyline';

export default function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const client = useApiClient();
  const changeLanguage = useChangeLanguage();
  const hasSessionExpired = useSelector(state => state.session.hasExpired);
  const otherLanguage = i18n.language === 'en' ? 'ar' : 'en';
  const form = useForm({
    schema: codeRequestSchema,
    initialValues: { email: '' },
    onSubmit: async ({ email }) => {
      await requestSignInCode(client, { email, language: i18n.language });
      return email;
    },
    onSuccess: email => navigation.navigate('VerifyCode', { email }),
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.brandRow, { paddingTop: insets.top + spacing.lg }]}>
        <SailMark size={32} />
        <AppText variant="amount" style={layout.fill}>
          {t('common.brand')}
        </AppText>
        <Touchable
          onPress={() => changeLanguage(otherLanguage)}
          style={styles.languageButton}
        >
          <AppText weight="bold">{t(`languages.${otherLanguage}`)}</AppText>
        </Touchable>
      </View>
      <FormBody form={form} style={{ paddingBottom: insets.bottom }}>
        <View style={styles.hero}>
          <Skyline height={Math.min(width * 0.54, height * 0.3)} />
        </View>
        <View style={styles.content}>
          <View style={styles.introduction}>
            <AppText role="heading" variant="amount">
              {t('signIn.title')}
            </AppText>
            <AppText variant="subheading" weight="regular" secondary>
              {t('signIn.description')}
            </AppText>
          </View>
          {hasSessionExpired && (
            <Notice message={t('errors.unauthenticated')} />
          )}
          <TextField
            name="email"
            kind="email"
            autoComplete="email"
            label={t('common.email')}
            onDone={form.submit}
          />
          <ErrorNotice error={form.formError} />
          <Button
            label={t('signIn.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
          <AppText variant="caption" secondary style={layout.centeredText}>
            {t('signIn.note')}
          </AppText>
        </View>
      </FormBody>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  brandRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.primary,
  },
  languageButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  hero: {
    overflow: 'hidden',
    borderBottomStartRadius: 28,
    borderBottomEndRadius: 28,
    backgroundColor: colors.primary,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  introduction: { gap: spacing.xs },
});
