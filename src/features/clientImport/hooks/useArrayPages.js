import { useMemo, useState } from "react";

const PAGE_SIZE = 100;

/** Presents an array as the query of a PagedList. A hidden FlashList mounts every row it has. */
const useArrayPages = (allItems) => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useMemo(() => allItems.slice(0, limit), [allItems, limit]);
  return { data: allItems, items, loadNextPage: () => setLimit(items.length + PAGE_SIZE) };
};

export default useArrayPages;
