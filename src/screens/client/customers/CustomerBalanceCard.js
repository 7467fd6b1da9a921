import { isPositiveAmount } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import SummaryCard from '../../../components/SummaryCard';
import { useCustomerBalance } from '../../../hooks/useCustomers';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';

export default function CustomerBalanceCard({ customerId }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormat();
  return (
    <QueryView
      isCompact
      query={useCustomerBalance(customerId)}
      skeleton={<Skeleton rowCount={0} blockHeight={120} />}
    >
      {({ unpaidTotal, overdueTotal, creditTotal, invoicedTotal }) => (
        <SummaryCard
          label={t('invoices.balanceDue')}
          amount={unpaidTotal}
          badge={
            isPositiveAmount(overdueTotal) && (
              <Badge
                tone="danger"
                label={t('customers.overdue', {
                  amount: formatAmount(overdueTotal),
                })}
              />
            )
          }
        >
          <AppText variant="caption" color={colors.inverseTextSecondary}>
            {t('customers.invoiced', { amount: formatMoney(invoicedTotal) })}
          </AppText>
          {isPositiveAmount(creditTotal) && (
            <AppText variant="caption" color={colors.primaryLight}>
              {t('customers.credit', { amount: formatMoney(creditTotal) })}
            </AppText>
          )}
        </SummaryCard>
      )}
    </QueryView>
  );
}
