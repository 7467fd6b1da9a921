import { isZeroAmount, negateAmount, sumAmounts } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import SummaryCard from '../../../components/SummaryCard';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../hooks/useSession';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import { getStatusBadge, getUnsignedAmount } from './periodStatus';
import ReturnAction from './ReturnAction';
import { usePeriodText } from './usePeriodText';

function listRows(
  t,
  { boxes, corporateTax, disclosedVat, outstandingAmount, payments },
) {
  const figureRows = boxes
    ? [
        [t('tax.vatOnSales'), boxes[12].vat],
        [t('tax.vatOnExpenses'), negateAmount(boxes[13].vat)],
      ]
    : [
        [t('tax.steps.profit'), corporateTax.profit],
        [t('tax.steps.taxableIncome'), corporateTax.taxableIncome],
      ];
  const isPartlySettled =
    payments.length > 0 && !isZeroAmount(outstandingAmount);
  return [
    ...figureRows,
    !isZeroAmount(disclosedVat) && [
      t('tax.groups.disclosed.title'),
      disclosedVat,
    ],
    isPartlySettled && [
      t('tax.outstanding'),
      getUnsignedAmount(outstandingAmount),
    ],
  ].filter(Boolean);
}

/** The dark card with a period's amount and the owner's next action. */
export default function ReturnCard({ summary }) {
  const { t } = useTranslation();
  const { formatAmount, formatShortDate } = useFormat();
  const { formatRange, getAmountLabel } = usePeriodText();
  const isOwner = useIsOwner();
  const statusBadge = getStatusBadge(t, summary);
  const badge = ['open', 'unpaid'].includes(statusBadge.name)
    ? {
        tone: 'primary',
        label: t('tax.due', { date: formatShortDate(summary.dueDate) }),
      }
    : statusBadge;
  const amountDue = sumAmounts([summary.amountDue, summary.disclosedVat]);
  const label =
    summary.status === 'filed' && isZeroAmount(summary.outstandingAmount)
      ? t('tax.amountLabels.settled')
      : getAmountLabel({ ...summary, amountDue });
  return (
    <SummaryCard
      label={`${label} · ${formatRange(summary)}`}
      amount={getUnsignedAmount(amountDue)}
      badge={<Badge tone={badge.tone} label={badge.label} />}
    >
      <View style={styles.rows}>
        {listRows(t, summary).map(([rowLabel, amount]) => (
          <View key={rowLabel} style={layout.spreadRow}>
            <AppText color={colors.inverseTextSecondary}>{rowLabel}</AppText>
            <AppText color={colors.inverseText}>{formatAmount(amount)}</AppText>
          </View>
        ))}
      </View>
      {isOwner && <ReturnAction summary={summary} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xs } });
