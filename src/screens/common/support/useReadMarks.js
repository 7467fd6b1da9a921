import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useMarkMessagesRead } from '../../../hooks/useMessages';
import { useUser } from '../../../hooks/useSession';

/** Marks the other party's messages as read while the thread is on screen. `messages` is newest first. */
export function useReadMarks(threadId, messages = []) {
  const { role } = useUser();
  const { mutate: markRead } = useMarkMessagesRead();
  const isOnline = useSelector(state => state.sync.isOnline);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const messageId = messages.find(
    message => message.senderRole !== role && !message.readAt,
  )?.id;
  useEffect(() => {
    if (messageId && isFocused && isForeground && isOnline) {
      markRead({ threadId, messageId });
    }
  }, [isFocused, isForeground, isOnline, markRead, messageId, threadId]);
}
