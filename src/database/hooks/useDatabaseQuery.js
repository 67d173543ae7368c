import { NavigationRouteContext } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useContext, useMemo } from "react";
import useIsScreenFocused from "../../services/hooks/useIsScreenFocused.js";
import { useServices } from "../../services/hooks/useServices.js";

const PAGE_SIZE = 30;

// A covered screen keeps its data and refetches when it is focused again. The route key keeps
// that outdated data from becoming the initial values of a form on another screen.
const useScreenQueryOptions = (queryKey, isEnabled) => {
  const routeKey = useContext(NavigationRouteContext)?.key;
  const isFocused = useIsScreenFocused();
  return { queryKey: [routeKey, ...queryKey], enabled: isFocused && isEnabled };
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
    if (!screenOptions.enabled || !hasNextPage) return;
    const fetchPage = () => fetchNextPage({ cancelRefetch: false });
    if (isFetching) fetchPage().then(fetchPage);
    else fetchPage();
  };

  return { data, error, isError, refetch, items, loadNextPage };
};
