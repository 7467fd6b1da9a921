import { hasOpenCase } from '@marsa/domain/people';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../../components/ListRow';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import { SERVICE_ICONS } from '../serviceIcons';

/** `sheet.value` is the person. */
export default function PersonActionsSheet({ sheet, onEdit, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = sheet.value;
  if (!sheet.isOpen) {
    return null;
  }

  function startRequest(type, prefill) {
    sheet.close();
    navigation.navigate('ServiceRequest', {
      type,
      prefill: { personId: person.id, ...prefill },
    });
  }

  return (
    <BottomSheet isOpen title={person.fullName} onClose={sheet.close}>
      {person.visaStatus !== 'in_progress' && (
        <ListRow
          {...SERVICE_ICONS.visa}
          title={t(person.visaExpiry ? 'people.renewVisa' : 'people.startVisa')}
          onPress={() => startRequest('visa')}
        />
      )}
      {person.eidStatus !== 'in_progress' && (
        <ListRow
          {...SERVICE_ICONS.emirates_id}
          title={t(person.eidExpiry ? 'people.renewEid' : 'people.startEid')}
          onPress={() =>
            startRequest('emirates_id', {
              requestType: person.eidExpiry ? 'renewal' : 'new',
            })
          }
        />
      )}
      <ListRow
        icon="pencil-outline"
        tone="neutral"
        title={t('people.edit')}
        onPress={() => sheet.closeThen(() => onEdit(person))}
      />
      <ListRow
        icon="account-remove-outline"
        tone="danger"
        title={t('people.remove')}
        {...(hasOpenCase(person)
          ? { subtitle: t('errors.person_has_open_case') }
          : { onPress: () => sheet.closeThen(() => onRemove(person)) })}
      />
    </BottomSheet>
  );
}
