/** `[key, entries]` for each distinct `getKey(entry)`, in the order of their first entries. */
const groupEntries = (entries, getKey) => {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }
  return [...groups];
};

export default groupEntries;
