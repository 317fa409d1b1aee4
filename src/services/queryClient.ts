import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Database, DataTopic } from '@/db/database';

import { reportError } from './crashReports';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly DataTopic[] };
  }
}

// With the default scheduler, a timer per query, results that arrive together would be rendered one after another.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

/** Creates a client that refetches a query after each commit that changed one of the query's `meta.topics`. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        // Network queries have no topics. Their failures are expected, and their screens explain them.
        if (query.meta?.topics) reportError(error);
      },
    }),
    // The default network mode would pause local queries and writes while the device is offline.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  database.subscribe((changedTopics) => {
    const queries = queryClient
      .getQueryCache()
      .findAll({ predicate: ({ meta }) => meta?.topics.some((topic) => changedTopics.has(topic)) ?? false });
    // Invalidation does not restart a query's first fetch, which may have read the data before this commit.
    queries.forEach((query) => query.cancel({ revert: true }));
    queryClient.invalidateQueries({ predicate: (query) => queries.includes(query) });
  });
  return queryClient;
}
