import { countDaysBetween } from '@marsa/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Avatar from '../../../../components/Avatar';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import IconButton from '../../../../components/IconButton';
import Touchable from '../../../../components/Touchable';
import { useFormat } from '../../../../hooks/useFormat';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/spacing';
import { getCurrentDate } from '../../../../utils/currentDate';

const EXPIRY_WARNING_DAYS = 60;
const STATUS_TONES = {
  none: 'neutral',
  in_progress: 'info',
  issued: 'success',
  expiring: 'primary',
  expired: 'danger',
};

function getDisplayStatus(status, expiryDate) {
  if (status !== 'issued') {
    return status;
  }
  const dayCount = countDaysBetween(getCurrentDate(), expiryDate);
  if (dayCount < 0) {
    return 'expired';
  }
  return dayCount <= EXPIRY_WARNING_DAYS ? 'expiring' : 'issued';
}

function StatusColumn({ label, status, expiryDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const displayStatus = getDisplayStatus(status, expiryDate);
  return (
    <View style={styles.column}>
      <AppText variant="caption" secondary>
        {label}
      </AppText>
      <View style={layout.row}>
        <Badge
          tone={STATUS_TONES[displayStatus]}
          label={t(`people.statuses.${displayStatus}`)}
        />
      </View>
      {expiryDate ? (
        <AppText variant="caption">
          {t(
            expiryDate < getCurrentDate()
              ? 'people.expiredOn'
              : 'people.validUntil',
            { date: formatDate(expiryDate) },
          )}
        </AppText>
      ) : null}
    </View>
  );
}

export default function PersonCard({ person, onPress, onOpenActions }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Touchable onPress={onPress} style={layout.stack}>
        <View style={[layout.row, styles.header]}>
          <Avatar name={person.fullName} />
          <AppText weight="bold" style={layout.fill}>
            {person.fullName}
          </AppText>
        </View>
        <View style={[layout.fieldRow, styles.statuses]}>
          <StatusColumn
            label={t('services.types.visa.title')}
            status={person.visaStatus}
            expiryDate={person.visaExpiry}
          />
          <StatusColumn
            label={t('services.types.emirates_id.title')}
            status={person.eidStatus}
            expiryDate={person.eidExpiry}
          />
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        color={colors.textSecondary}
        label={t('people.actions', { name: person.fullName })}
        onPress={onOpenActions}
        style={styles.actionsButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingEnd: 36 },
  statuses: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  column: { flex: 1, gap: spacing.xs },
  actionsButton: { position: 'absolute', top: spacing.md, end: spacing.sm },
});
