import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { useFormat } from '../../../hooks/useFormat';
import { useAction } from '../../../hooks/useAction';
import { usePlatform } from '../../../platform/PlatformContext';
import { tones } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { radius, spacing } from '../../../styles/spacing';
import { joinDetails } from '../../../utils/text';
import { showErrorToast } from '../../../utils/toast';
import { useSlotTime } from './slotTime';

const LINK_PATTERN = /https:\/\/\S*[^\s.,;)]/;

function LocationLinkButton({ url }) {
  const { t } = useTranslation();
  const { openUrl } = usePlatform();
  const opening = useAction(() => openUrl(url), {
    onError: () => showErrorToast(t('appointments.linkFailed')),
  });
  return (
    <Button
      variant="link"
      icon="open-in-new"
      label={t('appointments.openLink')}
      onPress={opening.run}
      style={styles.link}
    />
  );
}

function DateTile({ timestamp }) {
  const { formatTime } = useFormat();
  const textProps = {
    color: tones.info.color,
    weight: 'black',
    maxFontSizeMultiplier: 1,
  };
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="small" {...textProps}>
        {formatTime(timestamp, 'MMM').toUpperCase()}
      </AppText>
      <AppText variant="heading" {...textProps} style={styles.day}>
        {formatTime(timestamp, 'D')}
      </AppText>
    </View>
  );
}

/** An action is offered only when its handler is given. */
export default function AppointmentCard({
  appointment,
  onReschedule,
  onCancel,
}) {
  const { t } = useTranslation();
  const { getUaeText, getDeviceText } = useSlotTime();
  const { startsAt, advisorName, durationMin, location } = appointment;
  const locationUrl = location?.match(LINK_PATTERN)?.[0];
  const details = [
    getDeviceText(startsAt),
    t('appointments.minuteCount', { count: durationMin }),
  ];
  return (
    <Card isList>
      <View style={[layout.fieldRow, styles.summary]}>
        <DateTile timestamp={startsAt} />
        <View style={layout.fill}>
          <AppText weight="bold">
            {t('appointments.meetingWith', { name: advisorName })}
          </AppText>
          <AppText variant="caption">{getUaeText(startsAt)}</AppText>
          <AppText variant="caption" secondary>
            {joinDetails(t, details)}
          </AppText>
          {location ? (
            <AppText selectable variant="caption" secondary>
              {location}
            </AppText>
          ) : null}
          {locationUrl && <LocationLinkButton url={locationUrl} />}
        </View>
      </View>
      {onCancel && (
        <View style={layout.spreadRow}>
          {onReschedule && (
            <Button
              variant="link"
              label={t('appointments.reschedule')}
              onPress={onReschedule}
            />
          )}
          <Button
            variant="link"
            label={t('appointments.cancel')}
            onPress={onCancel}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
  tile: {
    minWidth: 48,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: tones.info.backgroundColor,
  },
  link: { alignSelf: 'flex-start' },
  day: { lineHeight: 24 },
});
