import { negateAmount } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { CATEGORY_ICONS } from './categories';

export default function TransactionRow({ transaction }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const {
    direction,
    category,
    amount,
    description,
    counterparty,
    source,
    syncState,
  } = transaction;
  const isIncome = direction === 'income';
  const categoryText =
    source === 'payment'
      ? t('books.invoicePayment')
      : t(`books.categories.${direction}.${category}.title`);
  const trailing = (
    <View style={styles.trailing}>
      <AppText weight="bold" color={isIncome ? colors.success : colors.text}>
        {formatAmount(isIncome ? amount : negateAmount(amount))}
      </AppText>
      {syncState && <SyncBadge syncState={syncState} />}
    </View>
  );
  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      tone={isIncome ? 'success' : 'neutral'}
      title={description ?? categoryText}
      subtitle={[description && categoryText, counterparty]
        .filter(Boolean)
        .join(' · ')}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
