import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../components/EmptyState';
import FloatingButton from '../../../../components/FloatingButton';
import PagedList from '../../../../components/PagedList';
import { usePeople } from '../../../../hooks/usePeople';
import { useSheet } from '../../../../hooks/useSheet';
import PersonActionsSheet from './PersonActionsSheet';
import PersonCard from './PersonCard';
import PersonFormSheet from './PersonFormSheet';
import RemovePersonSheet from './RemovePersonSheet';

export default function VisasTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const people = usePeople();
  const formSheet = useSheet();
  const actionsSheet = useSheet();
  const removalSheet = useSheet();
  const addAction = { label: t('people.add'), onPress: formSheet.open };
  const openPerson = person =>
    person.caseId
      ? navigation.navigate('CaseDetail', { caseId: person.caseId })
      : actionsSheet.open(person);
  return (
    <>
      <PagedList
        list={people}
        renderItem={person => (
          <PersonCard
            person={person}
            onPress={() => openPerson(person)}
            onOpenActions={() => actionsSheet.open(person)}
          />
        )}
        empty={
          <EmptyState
            icon="passport"
            tone="info"
            title={t('people.emptyTitle')}
            message={t('people.emptyMessage')}
            action={addAction}
          />
        }
      />
      {people.items?.length > 0 && <FloatingButton {...addAction} />}
      <PersonActionsSheet
        sheet={actionsSheet}
        onEdit={formSheet.open}
        onRemove={removalSheet.open}
      />
      <RemovePersonSheet sheet={removalSheet} />
      {formSheet.isOpen && (
        <PersonFormSheet person={formSheet.value} onClose={formSheet.close} />
      )}
    </>
  );
}
