import { useNavigation } from '@react-navigation/native';
import { isChangedElsewhere } from '../sync/entries';

/** True when the sync queue kept a refused save, and its user must choose between it and the server's record. */
export const isQueuedConflict = error => error.isQueued && isChangedElsewhere(error);

/** Returns an editor's error handler, which replaces the editor with that choice. */
export function useConflictRedirect() {
  const navigation = useNavigation();
  return (error, form) => {
    if (isQueuedConflict(error)) {
      // The queue holds the form's input.
      form.canLeaveRef.current = true;
      navigation.popTo('PendingChanges');
    }
  };
}
