import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';

const ACTIONS = [
  {
    labelKey: 'invoices.new',
    icon: 'receipt-text-plus-outline',
    route: ['InvoiceEditor'],
  },
  {
    labelKey: 'home.addExpense',
    icon: 'camera-outline',
    route: ['TransactionEditor'],
  },
  {
    labelKey: 'people.newVisa',
    icon: 'passport',
    route: ['ServiceRequest', { type: 'visa' }],
  },
];

export default function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {ACTIONS.map(({ labelKey, icon, route }) => (
        <Card
          key={labelKey}
          onPress={() => navigation.navigate(...route)}
          style={styles.action}
        >
          <Icon name={icon} size={24} color={colors.primaryText} />
          <AppText variant="caption" weight="bold" style={layout.centeredText}>
            {t(labelKey)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
