import { LANGUAGES } from '@marsa/domain/auth';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SelectSheet from '../../../components/sheets/SelectSheet';
import { useChangeLanguage } from '../../../hooks/useLanguage';
import { useIsOwner, useUser } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import NameSheet from './NameSheet';
import SignOutSheet from './SignOutSheet';

export default function AccountScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const user = useUser();
  const isOwner = useIsOwner();
  const changeLanguage = useChangeLanguage();
  const nameSheet = useSheet();
  const languageSheet = useSheet();
  const signOutSheet = useSheet();

  return (
    <Screen title={t('account.title')}>
      <ScrollContent>
        <Card isList>
          <ListRow
            leading={<Avatar name={user.name || user.email} tone="primary" />}
            title={user.name || t('account.addName')}
            subtitle={user.email}
            aria-label={`${t('account.name')}: ${user.name || t('account.addName')}`}
            onPress={nameSheet.open}
          />
        </Card>
        <Card isList>
          <ListRow
            icon="translate"
            title={t('account.language')}
            subtitle={t(`languages.${i18n.language}`)}
            onPress={languageSheet.open}
          />
          {isOwner && (
            <ListRow
              icon="domain"
              title={t('account.switchCompany')}
              subtitle={t('account.switchCompanyHint')}
              onPress={() =>
                navigation.navigate('CompanyPicker', undefined, { pop: true })
              }
            />
          )}
        </Card>
        <Card isList>
          <ListRow
            icon="logout"
            tone="neutral"
            title={t('account.signOut')}
            trailing={null}
            onPress={signOutSheet.open}
          />
        </Card>
        {isOwner && (
          <Button
            variant="link"
            label={t('closeAccount.title')}
            onPress={() => navigation.navigate('CloseAccount')}
          />
        )}
      </ScrollContent>
      {nameSheet.isOpen && <NameSheet onClose={nameSheet.close} />}
      <SelectSheet
        isOpen={languageSheet.isOpen}
        title={t('account.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`languages.${value}`),
          description:
            value === i18n.language ? undefined : t('account.languageRestarts'),
        }))}
        selectedValues={[i18n.language]}
        onSelect={language =>
          languageSheet.closeThen(() => changeLanguage(language))
        }
        onClose={languageSheet.close}
      />
      <SignOutSheet sheet={signOutSheet} />
    </Screen>
  );
}
