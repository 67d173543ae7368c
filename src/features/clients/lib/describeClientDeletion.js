import { formatCount, joinWithAnd } from "../../../helpers/text.js";

const NOUNS_BY_COUNT_NAME = {
  jobCount: "job",
  photoCount: "photo",
  estimateCount: "estimate",
  recurrenceCount: "repeating schedule",
};

const describeClientDeletion = (counts) => {
  const parts = Object.entries(NOUNS_BY_COUNT_NAME)
    .filter(([countName]) => counts[countName] > 0)
    .map(([countName, noun]) => formatCount(counts[countName], noun));
  if (parts.length === 0) return "This can't be undone.";
  return `This also deletes their ${joinWithAnd(parts)}. Trips and expenses are kept. It can't be undone.`;
};

export default describeClientDeletion;
