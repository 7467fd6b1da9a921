import { LANGUAGES } from '@marsa/domain/auth';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../../api/auth';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SelectSheet from '../../../components/sheets/SelectSheet';
import { useChangeLanguage } from '../../../hooks/useLanguage';
import { useApiClient, useUser } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import SignOutSheet from './SignOutSheet';

export default function AccountScreen() {
  const { t, i18n } = useTranslation();
  const user = useUser();
  const client = useApiClient();
  const changeLanguage = useChangeLanguage();
  const languageSheet = useSheet();
  const signOutSheet = useSheet();

  async function selectLanguage(language) {
    languageSheet.close();
    await Promise.allSettled([updateProfile(client, { language })]);
    await changeLanguage(language);
  }

  return (
    <Screen title={t('account.title')}>
      <ScrollContent>
        <Card isList>
          <ListRow
            leading={<Avatar name={user.name || user.email} />}
            title={user.name || user.email}
            subtitle={user.name && user.email}
          />
          <ListRow
            icon="translate"
            tone="neutral"
            title={t('account.language')}
            subtitle={t(`languages.${i18n.language}`)}
            onPress={languageSheet.open}
          />
          <ListRow
            icon="logout"
            tone="neutral"
            title={t('account.signOut')}
            onPress={signOutSheet.open}
          />
        </Card>
      </ScrollContent>
      <SelectSheet
        isOpen={languageSheet.isOpen}
        title={t('account.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`languages.${value}`),
        }))}
        selectedValues={[i18n.language]}
        onSelect={selectLanguage}
        onClose={languageSheet.close}
      />
      <SignOutSheet sheet={signOutSheet} />
    </Screen>
  );
}
