import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import ListRow from '../../../../components/ListRow';
import Screen from '../../../../components/Screen';
import SummaryCard from '../../../../components/SummaryCard';
import { useFormat } from '../../../../hooks/useFormat';
import {
  useInvoiceAging,
  useUnpaidInvoices,
} from '../../../../hooks/useReports';
import EntryList from './EntryList';

/** The unpaid invoices of one `age` group, or of all of them. */
export default function UnpaidInvoicesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAmount, formatShortDate } = useFormat();
  const age = route.params?.age;
  const invoices = useUnpaidInvoices(age);
  const aging = useInvoiceAging().data;
  const total = age
    ? aging?.groups.find(group => group.age === age).amount
    : aging?.total;

  function renderInvoice({
    id,
    number,
    customerName,
    dueDate,
    daysOverdue,
    balance,
  }) {
    const dueText =
      daysOverdue > 0
        ? t('reports.daysLate', { count: daysOverdue })
        : t('reports.dueOn', { date: formatShortDate(dueDate) });
    return (
      <Card isList>
        <ListRow
          title={customerName}
          subtitle={`${number} · ${dueText}`}
          trailing={<AppText weight="bold">{formatAmount(balance)}</AppText>}
          onPress={() => navigation.push('InvoiceDetail', { invoiceId: id })}
        />
      </Card>
    );
  }

  return (
    <Screen title={t('reports.unpaidInvoices')}>
      <EntryList
        list={invoices}
        renderItem={renderInvoice}
        header={
          total && (
            <SummaryCard
              label={t(age ? `reports.ages.${age}` : 'reports.totalUnpaid')}
              amount={total}
            />
          )
        }
      />
    </Screen>
  );
}
