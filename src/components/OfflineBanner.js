import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { sizes, spacing } from '../styles/spacing';
import { countRecords } from '../sync/entries';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function describeSyncState(t, { isOnline, isPaused, entries }) {
  const count = countRecords(entries);
  const refusedCount = countRecords(entries.filter(entry => entry.error));
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      text:
        count > 0 ? t('sync.offlineWithChanges', { count }) : t('sync.offline'),
    };
  }
  if (refusedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      text: t('sync.refusedChanges', { count: refusedCount }),
      isAlert: true,
    };
  }
  return isPaused && count > 0
    ? { icon: 'cloud-sync-outline', text: t('sync.waitingChanges', { count }) }
    : null;
}

/** Says when the app is offline or a change is stuck, and opens the list of waiting changes. */
export default function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const syncState = useSelector(state => state.sync);
  const banner = describeSyncState(t, syncState);
  const isChangeList = route.name === 'PendingChanges';
  if (!banner || (isChangeList && syncState.isOnline)) {
    return null;
  }
  const isPressable = syncState.entries.length > 0 && !isChangeList;
  const Container = isPressable ? Touchable : View;
  return (
    <Container
      role={isPressable ? 'button' : 'status'}
      aria-live="polite"
      {...(isPressable && {
        onPress: () => navigation.navigate('PendingChanges'),
      })}
      style={[
        styles.banner,
        isPressable && styles.pressable,
        banner.isAlert && styles.alert,
      ]}
    >
      <Icon name={banner.icon} size={18} color={colors.inverseText} />
      <AppText variant="caption" color={colors.inverseText} style={layout.fill}>
        {banner.text}
      </AppText>
      {isPressable && (
        <Icon name="chevron-right" size={18} color={colors.inverseText} />
      )}
    </Container>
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
  pressable: { minHeight: sizes.touchTarget },
  alert: { backgroundColor: colors.danger },
});
