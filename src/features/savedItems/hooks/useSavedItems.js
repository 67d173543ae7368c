import { useState } from "react";
import { useDatabaseQuery, usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import savedItemApi from "../api/savedItemApi.js";

const MIN_SEARCHABLE_ITEM_COUNT = 8;

/** The paged items that match `searchQuery`. A short list is not `isSearchable`. */
const useSavedItems = () => {
  const [searchQuery, setSearchQuery] = useState("");
  const { data: { itemCount, matchCount } = {} } = useDatabaseQuery(
    ["savedItemCounts", searchQuery],
    (services) => savedItemApi.countSavedItems(services, searchQuery),
    { keepsPreviousData: true },
  );
  const itemsQuery = usePagedQuery(["savedItems", searchQuery], (services, page) =>
    savedItemApi.listSavedItems(services, { ...page, query: searchQuery }),
  );
  const isSearchable = itemCount >= MIN_SEARCHABLE_ITEM_COUNT || searchQuery !== "";
  return { itemsQuery, itemCount, matchCount, isSearchable, setSearchQuery };
};

export default useSavedItems;
