import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import EmptyState from './EmptyState';

/** Does not use Screen, which needs the navigator that has just failed. */
export default function RecoveryScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="lifebuoy"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
