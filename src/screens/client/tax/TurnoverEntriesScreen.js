import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import { useTurnoverEntries, useVatThreshold } from '../../../hooks/useTax';
import EntryList from '../books/entries/EntryList';
import EntriesHeader from './EntriesHeader';

export default function TurnoverEntriesScreen() {
  const { t } = useTranslation();
  const list = useTurnoverEntries();
  const turnover = useVatThreshold().data?.turnover;
  return (
    <Screen title={t('tax.threshold.title')}>
      <EntryList
        list={list}
        header={
          <EntriesHeader
            label={t('tax.threshold.turnover')}
            amount={turnover}
            helpText={t('tax.threshold.help')}
          />
        }
      />
    </Screen>
  );
}
