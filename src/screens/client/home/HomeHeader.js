import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useCompany } from '../../../hooks/useCompanies';
import { layout } from '../../../styles/layout';
import { sizes, spacing } from '../../../styles/spacing';
import { getJurisdictionText } from '../../../utils/jurisdictionText';
import NotificationBell from '../../common/notifications/NotificationBell';

export default function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  return (
    <View style={[layout.row, styles.header]}>
      <Touchable
        aria-label={`${company.legalName}. ${t('company.switch')}`}
        onPress={() => navigation.navigate('CompanyPicker')}
        style={[layout.row, styles.switcher]}
      >
        <Avatar name={company.legalName} tone="primary" />
        <View style={layout.fill}>
          <View style={styles.nameRow}>
            <AppText variant="heading" numberOfLines={1} style={styles.name}>
              {company.legalName}
            </AppText>
            <Icon name="chevron-down" size={20} />
          </View>
          <AppText variant="caption" secondary numberOfLines={1}>
            {getJurisdictionText(t, company)}
          </AppText>
        </View>
      </Touchable>
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.md,
  },
  switcher: { flex: 1, minHeight: sizes.touchTarget },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // A long name is cut at its own end, whatever the app's direction.
  name: { flexShrink: 1, writingDirection: 'auto' },
});
