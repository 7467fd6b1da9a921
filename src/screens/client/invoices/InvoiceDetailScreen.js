import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import SummaryCard from '../../../components/SummaryCard';
import { useFormat } from '../../../hooks/useFormat';
import { useInvoice } from '../../../hooks/useInvoices';
import { colors } from '../../../styles/colors';
import CustomerRow from '../customers/CustomerRow';
import InvoiceLineRow from './InvoiceLineRow';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import InvoiceTotalsCard from './InvoiceTotalsCard';

export default function InvoiceDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const query = useInvoice(route.params.invoiceId);
  return (
    <Screen title={query.data?.number ?? t('invoices.invoice')}>
      <ScrollContent>
        <QueryView
          query={query}
          skeleton={<Skeleton blockHeight={120} rowCount={3} />}
        >
          {invoice => (
            <>
              <SummaryCard
                label={t('invoices.balance')}
                amount={invoice.balance}
                badge={<InvoiceStatusBadge invoice={invoice} />}
              >
                <AppText variant="caption" color={colors.inverseTextSecondary}>
                  {t('invoices.dates', {
                    issueDate: formatDate(invoice.issueDate),
                    dueDate: formatDate(invoice.dueDate),
                  })}
                </AppText>
              </SummaryCard>
              <Card isList>
                <CustomerRow customer={invoice.recipient} />
              </Card>
              <Section title={t('invoices.items')}>
                <Card isList>
                  {invoice.lines.map(line => (
                    <InvoiceLineRow key={line.id} line={line} />
                  ))}
                </Card>
              </Section>
              <InvoiceTotalsCard totals={invoice} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
