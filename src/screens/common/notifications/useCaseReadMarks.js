import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import {
  useMarkNotificationsRead,
  useUnreadNotificationCount,
} from '../../../hooks/useNotifications';

/** Marks the notifications about a case as read while that case is on screen. */
export function useCaseReadMarks(caseId) {
  const { mutate: markRead } = useMarkNotificationsRead();
  const unreadCount = useUnreadNotificationCount();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (unreadCount > 0 && isFocused && isForeground) {
      markRead({ caseId });
    }
  }, [caseId, isFocused, isForeground, markRead, unreadCount]);
}
