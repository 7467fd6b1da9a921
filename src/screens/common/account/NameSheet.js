import { nameSchema } from '@marsa/domain/auth';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { useUpdateProfile } from '../../../hooks/useAccount';
import { useIsOwner, useUser } from '../../../hooks/useSession';

export default function NameSheet({ onClose }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const form = useForm({
    schema: nameSchema,
    initialValues: { name: useUser().name },
    onSubmit: useUpdateProfile(),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('account.nameTitle')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('account.name')}
        hint={t(isOwner ? 'account.nameHint' : 'account.advisorNameHint')}
        autoFocus
        kind="name"
        onDone={form.submit}
        autoComplete="name"
      />
    </FormSheet>
  );
}
