import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // "always": a request without a network fails with an offline error instead of pausing unseen.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
