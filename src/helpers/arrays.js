export const moveItem = (items, fromIndex, toIndex) => {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
};

/** Keeps the first of the items that share a `getKey(item)`. */
export const removeDuplicates = (items, getKey) => {
  // A client import calls this for each row, usually with one item.
  if (items.length < 2) return items;
  const keys = items.map((item) => getKey(item));
  return items.filter((item, index) => keys.indexOf(keys[index]) === index);
};

export const splitIntoChunks = (items, chunkSize) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
