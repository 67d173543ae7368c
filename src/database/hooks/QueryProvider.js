import { QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useToday } from "../../services/hooks/useClock.js";
import { useServices } from "../../services/hooks/useServices.js";
import batchQueryResults from "./batchQueryResults.js";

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
