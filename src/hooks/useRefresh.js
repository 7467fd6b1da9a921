import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns RefreshControl props. A pull refetches every mounted query; a background refetch shows no spinner. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
