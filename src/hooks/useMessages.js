import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getThread,
  listAdvisorThreads,
  listMessages,
  listThreads,
  listUnreadThreads,
  markMessagesRead,
  sendMessage,
} from '../api/messages';
import { getCompanyKey, NOTIFICATIONS_KEY } from './queryKeys';
import {
  useCompanyList,
  useCompanyQuery,
  usePagedQuery,
} from './useCompanyData';
import { useApiClient, useCompanyId } from './useSession';

const ADVISOR_THREADS_KEY = ['advisor', 'threads'];

export const useThreads = () => useCompanyList('threads', listThreads);

export function useAdvisorThreads() {
  const client = useApiClient();
  return usePagedQuery(ADVISOR_THREADS_KEY, cursor =>
    listAdvisorThreads(client, { cursor }),
  );
}

export const useThread = threadId =>
  useCompanyQuery(['threads', 'detail'], getThread, threadId, {
    enabled: Boolean(threadId),
  });

export const useMessages = threadId =>
  useCompanyList(
    'messages',
    listMessages,
    { threadId },
    { enabled: Boolean(threadId) },
  );

/** Counts the unread messages of one thread, of one company, or of all companies. */
export function useUnreadMessageCount({ threadId, companyId } = {}) {
  const client = useApiClient();
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unreadThreads'],
    queryFn: () => listUnreadThreads(client),
  });
  return (data?.threads ?? [])
    .filter(thread => !threadId || thread.threadId === threadId)
    .filter(thread => !companyId || thread.companyId === companyId)
    .reduce((sum, thread) => sum + thread.unreadCount, 0);
}

function prependMessage(
  list = { pages: [{ items: [], nextCursor: null }], pageParams: [null] },
  message,
) {
  const [firstPage, ...otherPages] = list.pages;
  return firstPage.items.some(({ id }) => id === message.id)
    ? list
    : {
        ...list,
        pages: [
          { ...firstPage, items: [message, ...firstPage.items] },
          ...otherPages,
        ],
      };
}

/** Returns a function that sends a message and shows it in its thread without waiting for a refetch. */
export function useSendMessage() {
  const client = useApiClient();
  const companyId = useCompanyId();
  const queryClient = useQueryClient();
  return async input => {
    const message = await sendMessage(client, companyId, input);
    const companyKey = getCompanyKey(companyId);
    const messagesKey = [
      ...companyKey,
      'messages',
      'list',
      { threadId: input.threadId },
    ];
    queryClient.setQueryData(messagesKey, list =>
      prependMessage(list, message),
    );
    for (const queryKey of [
      messagesKey,
      [...companyKey, 'threads'],
      ADVISOR_THREADS_KEY,
    ]) {
      queryClient.invalidateQueries({ queryKey });
    }
  };
}

export function useMarkMessagesRead() {
  const client = useApiClient();
  const companyId = useCompanyId();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ids => markMessagesRead(client, companyId, ids),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}
