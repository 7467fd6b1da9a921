import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { layout } from '../../styles/layout';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorNotice from '../ErrorNotice';
import BottomSheet from './BottomSheet';

function OpenConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });
  const footer = (
    <>
      <ErrorNotice error={confirmation.error} />
      <View style={layout.row}>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
          style={layout.fill}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={confirmation.isRunning}
          onPress={confirmation.run}
          style={layout.fill}
        />
      </View>
    </>
  );
  return (
    <BottomSheet isOpen label={title} footer={footer} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false}>
        <EmptyState
          isCompact
          icon={icon}
          tone={isDestructive ? 'danger' : 'primary'}
          title={title}
          message={message}
        />
      </ScrollView>
    </BottomSheet>
  );
}

/** Asks before an action. Closes when `onConfirm` resolves, and shows its error when it rejects. */
export default function ConfirmSheet({ isOpen, ...props }) {
  return isOpen ? <OpenConfirmSheet {...props} /> : null;
}
