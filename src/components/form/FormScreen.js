import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSheet } from '../../hooks/useSheet';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Screen from '../Screen';
import DiscardSheet from './DiscardSheet';
import FormBody from './FormBody';

/** A screen for one form. It asks before changed input is left. `actions` replaces the submit button. */
export default function FormScreen({
  form,
  submitLabel,
  actions,
  errorAction,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const discardSheet = useSheet();
  usePreventRemove(form.isDirty, ({ data: { action } }) =>
    form.canLeaveRef.current
      ? navigation.dispatch(action)
      : discardSheet.open(action),
  );

  const footer = (
    <>
      <ErrorNotice error={form.formError} action={errorAction} />
      {actions ?? (
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      )}
    </>
  );
  return (
    <Screen footer={footer} {...screenProps}>
      <FormBody form={form}>{children}</FormBody>
      <DiscardSheet
        sheet={discardSheet}
        onDiscard={() => navigation.dispatch(discardSheet.value)}
      />
    </Screen>
  );
}
