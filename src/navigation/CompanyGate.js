import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import Skeleton from '../components/Skeleton';
import { useCompanyProfile } from '../hooks/useCompanies';
import { useIsOwner } from '../hooks/useSession';

/** Renders its children once the active company is loaded, so that they can rely on useCompany. */
export default function CompanyGate({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useCompanyProfile();
  const isOwner = useIsOwner();
  if (profile.data) {
    return children;
  }
  return (
    <Screen
      title={t('common.brand')}
      trailing={
        isOwner && (
          <Button
            variant="link"
            label={t('company.switch')}
            onPress={() => navigation.navigate('CompanyPicker')}
          />
        )
      }
    >
      <ScrollContent>
        <QueryView query={profile} skeleton={<Skeleton blockHeight={130} />} />
      </ScrollContent>
    </Screen>
  );
}
