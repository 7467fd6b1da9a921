import { SETUP_TYPES } from '@marsa/domain/services';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import IconTile from '../../../../components/IconTile';
import { spacing } from '../../../../styles/spacing';
import { SERVICE_ICONS } from '../serviceIcons';

/** Zones and legal forms differ between the two setup types; the other answers carry over. */
function getPrefill(type, previousCase) {
  if (!previousCase) {
    return undefined;
  }
  const { tradeNames, activities, shareholders } = previousCase.formData;
  return previousCase.type === type
    ? previousCase.formData
    : { tradeNames, activities, shareholders };
}

export default function SetupTiles({ previousCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SETUP_TYPES.map(type => (
        <Card
          key={type}
          onPress={() =>
            navigation.navigate('ServiceRequest', {
              type,
              prefill: getPrefill(type, previousCase),
            })
          }
          style={styles.tile}
        >
          <IconTile {...SERVICE_ICONS[type]} />
          <View>
            <AppText weight="bold">{t(`services.types.${type}.title`)}</AppText>
            <AppText variant="caption" secondary>
              {t(`services.types.${type}.summary`)}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm },
});
