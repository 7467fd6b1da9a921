import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import SummaryCard from '../../../components/SummaryCard';
import Tabs from '../../../components/Tabs';
import { useTaxEntries, useTaxSummary } from '../../../hooks/useTax';
import EntryList from '../books/entries/EntryList';
import { usePeriodText } from './usePeriodText';
import { getBoxGroups, getBoxTitle } from './vatBoxGroups';

function BoxEntries({ taxPeriodId, boxNumber, summary, subtitle }) {
  const { t } = useTranslation();
  const [column, setColumn] = useState('net');
  const groups = getBoxGroups(boxNumber);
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

function GroupEntries({ taxPeriodId, group, subtitle }) {
  const { t } = useTranslation();
  const list = useTaxEntries({ taxPeriodId, group });
  return (
    <Screen title={t(`tax.groups.${group}.title`)} subtitle={subtitle}>
      <EntryList
        list={list}
        header={<Notice message={t(`tax.groups.${group}.help`)} />}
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
