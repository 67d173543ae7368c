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

/** `[key, items]` for each distinct `getKey(item)`, in the order of their first items. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups];
};

export const splitIntoChunks = (items, chunkSize) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
