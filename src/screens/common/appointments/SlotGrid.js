import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { radius, sizes, spacing } from '../../../styles/spacing';
import { useSlotTime } from './slotTime';

export default function SlotGrid({ slots, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { getDeviceTime } = useSlotTime();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('appointments.times')}
        style={styles.grid}
      >
        {slots.map(({ id, startsAt }) => {
          const deviceTime = getDeviceTime(startsAt);
          return (
            <View key={id} style={styles.cell}>
              <Touchable
                role="radio"
                aria-checked={id === selectedId}
                onPress={() => onSelect(id)}
                style={[styles.slot, id === selectedId && styles.selected]}
              >
                <AppText weight="bold">{formatTime(startsAt)}</AppText>
                {deviceTime && (
                  <AppText variant="small" secondary={id !== selectedId}>
                    {deviceTime}
                  </AppText>
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" secondary>
        {t(
          getDeviceTime(slots[0].startsAt)
            ? 'appointments.twoZonesNote'
            : 'appointments.uaeZoneNote',
        )}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  slot: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
