import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import Section from '../../../components/Section';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { SERVICE_ICONS } from './serviceIcons';

function IntroList({ textKey, getIcon }) {
  const { t } = useTranslation();
  return (
    <Card style={layout.stack}>
      {Object.values(t(textKey, { returnObjects: true })).map((text, index) => (
        <View key={text} style={layout.fieldRow}>
          <Icon name={getIcon(index)} size={20} color={colors.primaryText} />
          <AppText style={layout.fill}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

/** Says what a service is, which documents it needs and how it proceeds. */
export default function ServiceIntro({ type }) {
  const { t } = useTranslation();
  return (
    <>
      <Card style={layout.fieldRow}>
        <IconTile {...SERVICE_ICONS[type]} size={48} />
        <View style={styles.about}>
          <AppText variant="subheading" weight="black">
            {t(`services.types.${type}.summary`)}
          </AppText>
          <AppText secondary>{t(`serviceIntro.${type}.about`)}</AppText>
        </View>
      </Card>
      <Section title={t('serviceIntro.documents')}>
        <IntroList
          textKey={`serviceIntro.${type}.documents`}
          getIcon={() => 'file-document-outline'}
        />
        <AppText variant="caption" secondary>
          {t('serviceIntro.documentsNote')}
        </AppText>
      </Section>
      <Section title={t('serviceIntro.steps')}>
        <IntroList
          textKey={`serviceIntro.${type}.steps`}
          getIcon={index => `numeric-${index + 1}-circle-outline`}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  about: { flex: 1, gap: 2 },
});
