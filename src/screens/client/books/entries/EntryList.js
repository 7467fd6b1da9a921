import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import EmptyState from '../../../../components/EmptyState';
import PagedList from '../../../../components/PagedList';
import EntryRow from './EntryRow';

/** `list` is a paged query of entries. Other props, such as `header` and `renderItem`, go to PagedList. */
export default function EntryList({ list, ...props }) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={list}
      renderItem={entry => (
        <Card isList>
          <EntryRow entry={entry} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="text-box-search-outline"
          tone="neutral"
          title={t('books.noEntriesTitle')}
          message={t('books.noEntriesMessage')}
        />
      }
      {...props}
    />
  );
}
