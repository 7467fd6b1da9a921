import {
  codeVerificationSchema,
  SIGN_IN_CODE_LENGTH,
} from '@marsa/domain/auth';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { requestSignInCode, verifySignInCode } from '../../api/auth';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormBody from '../../components/form/FormBody';
import { useForm } from '../../components/form/useForm';
import Screen from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useApiClient } from '../../hooks/useSession';
import { startSession } from '../../session/thunks';
import { layout } from '../../styles/layout';
import { showToast } from '../../utils/toast';
import CodeField from './CodeField';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export default function VerifyCodeScreen({ route }) {
  const { email } = route.params;
  const { t, i18n } = useTranslation();
  const client = useApiClient();
  const dispatch = useDispatch();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const form = useForm({
    schema: codeVerificationSchema,
    initialValues: { email, code: '', language: i18n.language },
    onSubmit: async values =>
      dispatch(startSession(await verifySignInCode(client, values))),
  });
  const resending = useAction(async () => {
    await requestSignInCode(client, { email, language: i18n.language });
    form.setValue('code', '');
    countdown.restart();
    showToast(t('signIn.codeResent'));
  });

  const { code } = form.values;
  const handleCodeChange = useEffectEvent(() =>
    code.length === SIGN_IN_CODE_LENGTH ? form.submit() : form.hideErrors(),
  );
  useEffect(() => {
    handleCodeChange();
  }, [code]);

  const footer = (
    <>
      <ErrorNotice error={form.formError ?? resending.error} />
      <Button
        label={t('signIn.verify')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen isPlain title={t('signIn.verify')} footer={footer}>
      <FormBody form={form}>
        <AppText role="heading" variant="title">
          {t('signIn.codeTitle')}
        </AppText>
        <AppText secondary>{t('signIn.codeDescription', { email })}</AppText>
        <CodeField name="code" label={t('signIn.codeLabel')} />
        {countdown.secondsLeft > 0 ? (
          <AppText secondary style={layout.centeredText}>
            {t('signIn.resendIn', {
              time: `0:${String(countdown.secondsLeft).padStart(2, '0')}`,
            })}
          </AppText>
        ) : (
          <Button
            variant="link"
            label={t('signIn.resend')}
            isLoading={resending.isRunning}
            onPress={resending.run}
          />
        )}
      </FormBody>
    </Screen>
  );
}
