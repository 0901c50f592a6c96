import { QueryClient } from "@tanstack/react-query";

/** Returns the cache for history reads. An entry is fresh until the stored history changes. */
export function createQueryClient(history) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
  });
  history.onChange(async ({ isDeleted } = {}) => {
    if (isDeleted) {
      queryClient.resetQueries();
      return;
    }
    // Invalidation alone would keep a first read that is in flight, and with it the old data.
    await queryClient.cancelQueries();
    queryClient.invalidateQueries();
  });
  return queryClient;
}
