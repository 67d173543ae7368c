import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useToday } from "../../services/hooks/useClock.js";
import { useServices } from "../../services/hooks/useServices.js";

// The longest time for which a slow query delays the results of the others.
const BATCH_TIMEOUT_MS = 150;

const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => {
        if (!error.userMessage) console.error(error);
      },
    }),
    defaultOptions: {
      // Data is stale only after an invalidation, and is dropped with its last observer, so a
      // screen never opens on outdated rows.
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });

// Queries that load together render together. Otherwise each result would render and lay out the
// screen again, and move the sections below it.
const batchQueryResults = (queryClient) => {
  const callbacks = [];
  let timeoutId;
  const flushCallbacks = () => {
    clearTimeout(timeoutId);
    callbacks.splice(0).forEach((callback) => callback());
  };
  notifyManager.setScheduler((callback) => {
    if (callbacks.push(callback) === 1) timeoutId = setTimeout(flushCallbacks, BATCH_TIMEOUT_MS);
    if (queryClient.isFetching() === 0) queueMicrotask(flushCallbacks);
  });
};

// invalidateQueries alone would not restart a first fetch that began before the change.
const refreshQueries = async (queryClient) => {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
};

/** The only code that invalidates queries: after a commit, on resume, and at midnight. */
const QueryProvider = ({ children }) => {
  const { database, appState } = useServices();
  const [queryClient] = useState(createQueryClient);
  const today = useToday();
  const refreshedDate = useRef(today);

  useEffect(() => batchQueryResults(queryClient), [queryClient]);
  useEffect(
    () => database.subscribeToCommits(() => refreshQueries(queryClient)),
    [database, queryClient],
  );
  useEffect(
    () => appState.subscribe((state) => state === "active" && refreshQueries(queryClient)),
    [appState, queryClient],
  );
  useEffect(() => {
    if (refreshedDate.current !== today) refreshQueries(queryClient);
    refreshedDate.current = today;
  }, [queryClient, today]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
};

export default QueryProvider;
