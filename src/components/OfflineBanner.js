import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { spacing } from '../styles/spacing';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useSelector(state => state.sync.isOnline);
  const entryCount = useSelector(state => state.sync.entries.length);
  if (isOnline) {
    return null;
  }
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color={colors.inverseText} />
      <AppText variant="caption" color={colors.inverseText} style={layout.fill}>
        {entryCount > 0
          ? t('sync.offlineWithChanges', { count: entryCount })
          : t('sync.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
});
