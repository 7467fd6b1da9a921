import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import BottomSheet from '../sheets/BottomSheet';
import DiscardSheet from './DiscardSheet';
import FormBody from './FormBody';

/** A bottom sheet for one form, open while mounted. `secondaryAction` holds Button props. */
export default function FormSheet({
  form,
  title,
  submitLabel,
  submitVariant,
  secondaryAction,
  onClose,
  children,
}) {
  const discardSheet = useSheet();
  const footer = (
    <>
      <ErrorNotice error={form.formError} />
      <View style={layout.row}>
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        <Button
          label={submitLabel}
          variant={submitVariant}
          isLoading={form.isSubmitting}
          onPress={form.submit}
          style={layout.fill}
        />
      </View>
    </>
  );
  return (
    <BottomSheet
      isOpen
      title={title}
      footer={footer}
      onClose={() => (form.isDirty ? discardSheet.open() : onClose())}
    >
      <FormBody form={form} style={styles.fields}>
        {children}
      </FormBody>
      <DiscardSheet sheet={discardSheet} onDiscard={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingVertical: spacing.xs },
});
