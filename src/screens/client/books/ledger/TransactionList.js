import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import PagedList from '../../../../components/PagedList';
import { useFormat } from '../../../../hooks/useFormat';
import { colors } from '../../../../styles/colors';
import { radius, spacing } from '../../../../styles/spacing';
import TransactionRow from './TransactionRow';

/** A paged list of transactions in which the rows of one day form one card. */
export default function TransactionList({ list, ...props }) {
  const { formatDate } = useFormat();

  function renderTransaction(transaction, index) {
    const isFirstOfDay = list.items[index - 1]?.date !== transaction.date;
    const isLastOfDay = list.items[index + 1]?.date !== transaction.date;
    return (
      <>
        {isFirstOfDay && (
          <AppText
            role="heading"
            variant="caption"
            weight="bold"
            secondary
            style={styles.day}
          >
            {formatDate(transaction.date)}
          </AppText>
        )}
        <View
          style={[
            styles.row,
            isFirstOfDay && styles.firstRow,
            isLastOfDay && styles.lastRow,
          ]}
        >
          {!isFirstOfDay && <View style={styles.divider} />}
          <TransactionRow transaction={transaction} />
        </View>
      </>
    );
  }

  return (
    <PagedList
      list={list}
      renderItem={renderTransaction}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  day: { marginTop: spacing.md, marginBottom: 6 },
  row: { paddingHorizontal: 14, backgroundColor: colors.surface },
  firstRow: {
    borderTopStartRadius: radius.control,
    borderTopEndRadius: radius.control,
  },
  lastRow: {
    borderBottomStartRadius: radius.control,
    borderBottomEndRadius: radius.control,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});
