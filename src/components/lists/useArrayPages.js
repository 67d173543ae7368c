import { useMemo, useState } from "react";

const DEFAULT_PAGE_SIZE = 100;

/** Presents an array as the query of a PagedList. A hidden FlashList mounts every row it has. */
const useArrayPages = (allItems, pageSize = DEFAULT_PAGE_SIZE) => {
  const [limit, setLimit] = useState(pageSize);
  const items = useMemo(() => allItems.slice(0, limit), [allItems, limit]);
  return { data: allItems, items, loadNextPage: () => setLimit(items.length + pageSize) };
};

export default useArrayPages;
