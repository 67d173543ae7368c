/** The initial values of a client created from a search: `query` goes in the field that it fits. */
const inferClientValues = (query) => {
  const text = query.trim();
  if (/^\S+@\S+$/.test(text)) return { email: text };
  if (/^[\d\s().+-]{7,}$/.test(text)) return { phone: text };
  // A search field does not capitalize, so an all-lowercase query says nothing about letter case.
  if (text !== text.toLowerCase()) return { name: text };
  return { name: text.replace(/(?:^|\s)\p{Ll}/gu, (initial) => initial.toUpperCase()) };
};

export default inferClientValues;
