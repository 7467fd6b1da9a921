import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import ListRow from '../../../../components/ListRow';
import { useFormat } from '../../../../hooks/useFormat';
import { colors } from '../../../../styles/colors';

const ICONS_BY_TYPE = {
  sent: { icon: 'send-outline', tone: 'info' },
  resent: { icon: 'email-outline', tone: 'info' },
  reminder: { icon: 'bell-outline', tone: 'primary' },
  undeliverable: { icon: 'email-alert-outline', tone: 'danger' },
  payment: { icon: 'cash-check', tone: 'success' },
  reversed_payment: { icon: 'undo', tone: 'neutral' },
  credit_note: { icon: 'receipt-text-minus-outline', tone: 'primary' },
  refund: { icon: 'cash-refund', tone: 'neutral' },
  void: { icon: 'cancel', tone: 'neutral' },
};

/** `action` is `{ label, onPress }`; the whole row triggers it. */
export default function InvoiceEventRow({ event, action }) {
  const { t } = useTranslation();
  const { formatAmount, formatShortDate } = useFormat();
  const type = event.isReversed ? 'reversed_payment' : event.type;
  const details = [
    formatShortDate(event.date),
    event.method && t(`invoices.methods.${event.method}`),
    event.email ?? event.reason ?? event.reference,
  ];
  const trailing = (
    <View style={styles.trailing}>
      {event.amount && type !== 'sent' ? (
        <AppText
          weight="bold"
          secondary={event.isReversed}
          style={event.isReversed && styles.reversed}
        >
          {formatAmount(event.amount)}
        </AppText>
      ) : null}
      {action && (
        <AppText variant="caption" weight="bold" color={colors.primaryText}>
          {action.label}
        </AppText>
      )}
    </View>
  );
  return (
    <ListRow
      {...ICONS_BY_TYPE[type]}
      title={t(`invoices.events.${type}`, { number: event.reference })}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={action?.onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
  reversed: { textDecorationLine: 'line-through' },
});
