import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import { useFormContext } from '../../../../components/form/FormContext';
import SelectField from '../../../../components/form/SelectField';
import Notice from '../../../../components/Notice';
import QueryView from '../../../../components/QueryView';
import Skeleton from '../../../../components/Skeleton';
import { useAllPeople, usePerson } from '../../../../hooks/usePeople';
import { useSheet } from '../../../../hooks/useSheet';
import { getErrorText } from '../../../../utils/errorText';
import PersonFormSheet from '../people/PersonFormSheet';

/** A new person is saved on the server at once, so the form holds an id and never a passport number. */
function PersonFields({ statusName }) {
  const { t } = useTranslation();
  const { values, setValue } = useFormContext();
  const people = useAllPeople();
  const personSheet = useSheet();
  const selectedPerson = people.items?.find(({ id }) => id === values.personId);
  const toOption = person => ({
    value: person.id,
    label: person.fullName,
    description: t('people.passport', { passportNo: person.passportNo }),
  });
  return (
    <>
      <QueryView query={people} isCompact skeleton={<Skeleton rowCount={1} />}>
        {items =>
          items.length > 0 && (
            <SelectField
              name="personId"
              label={t('personStep.label')}
              options={items.map(toOption)}
            />
          )
        }
      </QueryView>
      {selectedPerson?.[statusName] === 'in_progress' && (
        <Notice tone="primary" message={t('errors.case_already_open')} />
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t('people.add')}
        onPress={personSheet.open}
      />
      {personSheet.isOpen && (
        <PersonFormSheet
          onSaved={person => setValue('personId', person.id)}
          onClose={personSheet.close}
        />
      )}
    </>
  );
}

function PersonSummary({ values }) {
  const { t } = useTranslation();
  const { data: person, error } = usePerson(values.personId);
  if (!person) {
    return (
      <AppText secondary>
        {error ? getErrorText(t, error) : t('common.loading')}
      </AppText>
    );
  }
  return (
    <>
      <AppText>{person.fullName}</AppText>
      <AppText selectable>
        {person.isRemoved
          ? t('people.noLongerListed')
          : t('people.passport', { passportNo: person.passportNo })}
      </AppText>
    </>
  );
}

/** @param {'visaStatus' | 'eidStatus'} statusName The person's status that the request changes. */
export const createPersonStep = statusName => ({
  textKey: 'personStep',
  fieldNames: ['personId'],
  Fields: () => <PersonFields statusName={statusName} />,
  Summary: PersonSummary,
  // Without any person there is no field to show the error under.
  getErrorText: (t, { errors, fieldRegistry }) =>
    errors.personId &&
    !fieldRegistry.has('personId') &&
    getErrorText(t, errors.personId),
});
