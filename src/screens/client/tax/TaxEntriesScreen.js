import { CORPORATE_TAX_RULES } from '@marsa/domain/taxRates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import SummaryCard from '../../../components/SummaryCard';
import Tabs from '../../../components/Tabs';
import { useTaxEntries, useTaxSummary } from '../../../hooks/useTax';
import EntryList from '../books/entries/EntryList';
import EntriesHeader from './EntriesHeader';
import { usePeriodText } from './usePeriodText';
import { getBoxGroups, getBoxTitle } from './vatBoxGroups';

function BoxEntries({ taxPeriodId, boxNumber, summary, subtitle }) {
  const { t } = useTranslation();
  const groups = getBoxGroups(boxNumber);
  const [column, setColumn] = useState(groups.vat ? 'vat' : 'net');
  const list = useTaxEntries({ taxPeriodId, group: groups[column] });
  const columnOptions = Object.keys(groups).map(value => ({
    value,
    label: t(`tax.columns.${value}`),
  }));
  return (
    <Screen
      title={t('tax.box', { number: boxNumber })}
      subtitle={subtitle}
      subheader={
        groups.vat && (
          <Tabs options={columnOptions} value={column} onChange={setColumn} />
        )
      }
    >
      <EntryList
        list={list}
        header={
          summary && (
            <SummaryCard
              label={getBoxTitle(t, boxNumber)}
              amount={summary.boxes[boxNumber][column]}
            />
          )
        }
      />
    </Screen>
  );
}

function getGroupAmount(
  { corporateTax, warnings, lateVat, unreportedVat, disclosedVat },
  group,
) {
  const amountsByGroup = {
    ...Object.fromEntries(warnings.map(({ code, amount }) => [code, amount])),
    late_entries: lateVat,
    unreported: unreportedVat,
    disclosed: disclosedVat,
    revenue: corporateTax?.revenue,
    costs: corporateTax?.costs,
    entertainment: corporateTax?.entertainmentAddBack,
    fines_and_donations: corporateTax?.finesAddBack,
  };
  return amountsByGroup[group];
}

function GroupEntries({ taxPeriodId, group, summary, subtitle }) {
  const { t } = useTranslation();
  const list = useTaxEntries({ taxPeriodId, group });
  return (
    <Screen title={t(`tax.groups.${group}.title`)} subtitle={subtitle}>
      <EntryList
        list={list}
        header={
          <EntriesHeader
            label={t(
              [`tax.groups.${group}.total`, 'tax.entriesTotal'],
              CORPORATE_TAX_RULES,
            )}
            amount={summary && getGroupAmount(summary, group)}
            helpText={t(`tax.groups.${group}.help`)}
          />
        }
      />
    </Screen>
  );
}

/** Route parameters: `taxPeriodId`, and either a VAT `boxNumber` or an entry `group`. */
export default function TaxEntriesScreen({ route: { params } }) {
  const { formatTitle } = usePeriodText();
  const summary = useTaxSummary(params.taxPeriodId).data;
  const Entries = params.boxNumber ? BoxEntries : GroupEntries;
  return (
    <Entries
      {...params}
      summary={summary}
      subtitle={summary && formatTitle(summary)}
    />
  );
}
