import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from '../api/notifications';
import { NOTIFICATIONS_KEY } from './queryKeys';
import { usePagedQuery } from './useCompanyData';
import { useApiClient } from './useSession';

export function useNotifications() {
  const client = useApiClient();
  return usePagedQuery([...NOTIFICATIONS_KEY, 'list'], cursor =>
    listNotifications(client, { cursor }),
  );
}

export function useUnreadNotificationCount() {
  const client = useApiClient();
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unreadCount'],
    queryFn: () => countUnreadNotifications(client),
  });
  return data?.count ?? 0;
}

export function useMarkNotificationsRead() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: filter => markNotificationsRead(client, filter),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}
