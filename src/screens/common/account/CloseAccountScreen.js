import { accountClosureSchema } from '@marsa/domain/auth';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ErrorNotice from '../../../components/ErrorNotice';
import FormBody from '../../../components/form/FormBody';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import { useCloseAccount } from '../../../hooks/useAccount';
import { useUser } from '../../../hooks/useSession';
import { showToast } from '../../../utils/toast';

const CONSEQUENCES = [
  { key: 'deleted', icon: 'trash-can-outline', tone: 'danger' },
  { key: 'kept', icon: 'archive-outline', tone: 'info' },
  { key: 'stopped', icon: 'bell-off-outline', tone: 'neutral' },
];

export default function CloseAccountScreen() {
  const { t } = useTranslation();
  const { email } = useUser();
  const form = useForm({
    schema: accountClosureSchema,
    context: { accountEmail: email },
    initialValues: { email: '' },
    onSubmit: useCloseAccount(),
    onSuccess: () => showToast(t('closeAccount.done')),
  });
  const footer = (
    <>
      <ErrorNotice error={form.formError} />
      <Button
        variant="danger"
        label={t('closeAccount.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('closeAccount.title')} footer={footer}>
      <FormBody form={form}>
        <AppText>{t('closeAccount.description')}</AppText>
        <Card isList>
          {CONSEQUENCES.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`closeAccount.${key}.title`)}
              subtitle={t(`closeAccount.${key}.message`)}
            />
          ))}
        </Card>
        <Card>
          <TextField
            name="email"
            label={t('common.email')}
            hint={t('closeAccount.confirmHint', { email })}
            kind="email"
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
