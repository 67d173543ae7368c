import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useContext, useEffect, useEffectEvent, useMemo } from "react";
import { useServices } from "../../services/hooks/useServices.js";

const PAGE_SIZE = 30;

const isOutdated = ({ state }) => state.isInvalidated || state.data === undefined;

// A covered screen keeps its data and refetches when it is focused again. The route key keeps
// that outdated data from becoming the initial values of a form on another screen.
const useScreenQueryOptions = (localKey, isEnabled) => {
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContext);
  const queryKey = [useContext(NavigationRouteContext)?.key, ...localKey];

  const handleFocus = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, predicate: isOutdated }, { cancelRefetch: false }),
  );
  useEffect(() => navigation?.addListener("focus", () => handleFocus()), [navigation]);

  // A function, because focus as React state would render both screens on each navigation.
  return { queryKey, enabled: () => isEnabled && (navigation?.isFocused() ?? true) };
};

/**
 * Runs `loadData(services)` and keeps the result current. It must resolve to null, not undefined,
 * for a missing record. `keepsPreviousData` shows the last result while a changed key loads.
 */
export const useDatabaseQuery = (queryKey, loadData, options = {}) => {
  const services = useServices();
  return useQuery({
    ...useScreenQueryOptions(queryKey, options.isEnabled ?? true),
    queryFn: () => loadData(services),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
};

/** The query of a PagedList. `loadPage(services, { limit, offset })` resolves to an array. */
export const usePagedQuery = (queryKey, loadPage) => {
  const services = useServices();
  const screenOptions = useScreenQueryOptions(queryKey, true);
  const { data, error, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...screenOptions,
      queryFn: ({ pageParam }) => loadPage(services, { limit: PAGE_SIZE, offset: pageParam }),
      initialPageParam: 0,
      getNextPageParam: (page, pages, offset) =>
        page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
      placeholderData: keepPreviousData,
    });
  const items = useMemo(() => data?.pages.flat() ?? [], [data]);

  const loadNextPage = () => {
    // Without cancelRefetch: false, the next page would replace a pending refresh of the others.
    if (!screenOptions.enabled() || !hasNextPage) return;
    const fetchPage = () => fetchNextPage({ cancelRefetch: false });
    if (isFetching) fetchPage().then(fetchPage);
    else fetchPage();
  };

  return { data, error, isError, refetch, items, loadNextPage };
};
