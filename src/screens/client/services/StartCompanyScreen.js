import { SETUP_TYPES } from '@marsa/domain/services';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import { layout } from '../../../styles/layout';
import { SERVICE_ICONS } from './serviceIcons';

export default function StartCompanyScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('company.start')}>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <View>
          <AppText role="heading" variant="title">
            {t('startCompany.title')}
          </AppText>
          <AppText secondary>{t('startCompany.description')}</AppText>
        </View>
        {SETUP_TYPES.map(type => (
          <Card key={type} isList>
            <ListRow
              {...SERVICE_ICONS[type]}
              title={t(`services.types.${type}.title`)}
              subtitle={t(`startCompany.${type}`)}
              onPress={() => navigation.navigate('FormationRequest', { type })}
            />
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}
