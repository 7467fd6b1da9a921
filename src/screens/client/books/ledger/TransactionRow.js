import { negateAmount } from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import SyncBadge from '../../../../components/SyncBadge';
import { useFormat } from '../../../../hooks/useFormat';
import { colors } from '../../../../styles/colors';
import { getCategoryIcon, getCategoryTitle } from '../categories';
import { getSourceRoute } from '../sourceRoute';

export default function TransactionRow({ transaction }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useNavigation();
  const { amount, description, counterparty, syncState } = transaction;
  const isIncome = transaction.direction === 'income';
  const categoryTitle = getCategoryTitle(t, transaction);
  const title = description ?? categoryTitle;
  const route = getSourceRoute(transaction) ?? {
    name: 'TransactionEditor',
    params: { transactionId: transaction.id },
  };
  const trailing = (
    <View style={styles.trailing}>
      <AppText weight="bold" color={isIncome ? colors.success : colors.text}>
        {formatAmount(isIncome ? amount : negateAmount(amount))}
      </AppText>
      {(transaction.receipt || transaction.receiptFile) && (
        <View accessible role="img" aria-label={t('books.hasReceipt')}>
          <Icon name="paperclip" size={16} color={colors.textSecondary} />
        </View>
      )}
      {syncState && <SyncBadge syncState={syncState} />}
    </View>
  );
  return (
    <ListRow
      icon={getCategoryIcon(transaction)}
      tone={isIncome ? 'success' : 'neutral'}
      title={title}
      subtitle={[title !== categoryTitle && categoryTitle, counterparty]
        .filter(Boolean)
        .join(' · ')}
      trailing={trailing}
      onPress={() => navigation.push(route.name, route.params)}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
