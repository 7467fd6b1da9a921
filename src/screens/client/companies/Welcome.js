import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import { spacing } from '../../../styles/spacing';

const FEATURES = [
  { name: 'services', icon: 'briefcase-outline', tone: 'primary' },
  { name: 'invoices', icon: 'receipt-text-outline', tone: 'info' },
  { name: 'books', icon: 'chart-box-outline', tone: 'success' },
];

/** What a user without a company sees in the Company Picker. */
export default function Welcome() {
  const { t } = useTranslation();
  return (
    <View style={styles.welcome}>
      <EmptyState
        isCompact
        icon="domain"
        title={t('company.emptyTitle')}
        message={t('company.emptyMessage')}
      />
      <Card isList>
        {FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`company.features.${name}.title`)}
            subtitle={t(`company.features.${name}.description`)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.lg, paddingTop: spacing.lg },
});
