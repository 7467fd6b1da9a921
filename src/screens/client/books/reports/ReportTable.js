import { isZeroAmount } from '@marsa/domain/money';
import { compareTables } from '@marsa/domain/reportTables';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Section from '../../../../components/Section';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';

const hasAmounts = table =>
  table.some(({ rows }) => rows.some(row => !isZeroAmount(row.amount)));

/** Shows a table of @marsa/domain/reportTables, with the amounts of `previousTable` when it has any. */
export default function ReportTable({
  table,
  previousTable,
  previousText,
  onOpenRow,
}) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const hasComparison = Boolean(previousTable) && hasAmounts(previousTable);

  function renderRow(row) {
    const canOpen = Boolean(row.entries ?? row.transactions);
    return (
      <ValueRow
        key={row.name}
        label={t(`reports.rows.${row.name}`)}
        value={formatAmount(row.amount)}
        note={
          hasComparison
            ? t('reports.previousAmount', {
                amount: formatAmount(row.previousAmount),
              })
            : undefined
        }
        isTotal={row.isTotal}
        isIndented
        onPress={canOpen ? () => onOpenRow(row) : undefined}
      />
    );
  }

  function renderSection({ name, rows }, index) {
    const card = (
      <Card key={index} isList>
        {rows.map(renderRow)}
      </Card>
    );
    return name ? (
      <Section key={index} title={t(`reports.sections.${name}`)}>
        {card}
      </Section>
    ) : (
      card
    );
  }

  return (
    <>
      {hasComparison && (
        <AppText variant="caption" secondary>
          {t('reports.comparedWith', { period: previousText })}
        </AppText>
      )}
      {compareTables(table, previousTable).map(renderSection)}
    </>
  );
}
