import { useState } from 'react';

/** Returns RefreshControl props that spin for a pull only, never for a background refetch. */
export function useRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
