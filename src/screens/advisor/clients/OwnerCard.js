import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import { layout } from '../../../styles/layout';

/** An owner may have no name yet, and a closed account has no e-mail address. */
export default function OwnerCard({ company: { ownerName, ownerEmail } }) {
  const { t } = useTranslation();
  if (!ownerEmail) {
    return null;
  }
  return (
    <Card style={layout.row}>
      <Avatar name={ownerName || ownerEmail} />
      <View style={layout.fill}>
        <AppText weight="bold">{ownerName || t('advisor.owner')}</AppText>
        <AppText selectable variant="caption" secondary>
          {ownerEmail}
        </AppText>
      </View>
    </Card>
  );
}
