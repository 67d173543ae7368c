const MAX_EXCERPT_LENGTH = 100;

const splitWords = (text) =>
  text
    .toLowerCase()
    .split(/[\s,.()]+/)
    .filter(Boolean);

/** Whether `text` has every word of `part`, in any order and letter case. */
export const containsWords = (text, part) => {
  if (text === part) return true;
  const words = splitWords(text);
  return splitWords(part).every((word) => words.includes(word));
};

export const collapseWhitespace = (text) => text.replace(/\s+/g, " ").trim();

export const buildExcerpt = (text) => collapseWhitespace(text.slice(0, MAX_EXCERPT_LENGTH));
