import { personSchema } from '@marsa/domain/people';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import DateField from '../../../../components/form/DateField';
import FormSheet from '../../../../components/form/FormSheet';
import SwitchField from '../../../../components/form/SwitchField';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import { useCreatePerson, useUpdatePerson } from '../../../../hooks/usePeople';
import { showToast } from '../../../../utils/toast';

/** Edits `person`, or adds one when it is undefined. */
export default function PersonFormSheet({ person, onSaved, onClose }) {
  const { t } = useTranslation();
  const createPerson = useCreatePerson();
  const updatePerson = useUpdatePerson();
  const form = useForm({
    schema: personSchema,
    initialValues: {
      id: createUuid(),
      ...person,
      isResident: Boolean(person?.visaExpiry || person?.eidExpiry),
    },
    onSubmit: values =>
      (person ? updatePerson : createPerson).mutateAsync({
        ...values,
        ...(!form.values.isResident && { visaExpiry: null, eidExpiry: null }),
        id: form.values.id,
      }),
    onSuccess: savedPerson => {
      showToast(t('people.saved'));
      onSaved?.(savedPerson);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(person ? 'people.edit' : 'people.add')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        name="fullName"
        kind="name"
        label={t('setup.shareholders.fullName')}
      />
      <TextField
        name="passportNo"
        kind="identifier"
        label={t('people.passportNo')}
        onDone={form.submit}
      />
      <SwitchField
        name="isResident"
        label={t('people.isResident')}
        hint={t('people.isResidentHint')}
      />
      {form.values.isResident && (
        <>
          <DateField name="visaExpiry" label={t('people.visaExpiry')} />
          <DateField name="eidExpiry" label={t('people.eidExpiry')} />
        </>
      )}
    </FormSheet>
  );
}
