import { formatShortDate } from "../../../helpers/dates.js";

/** `rule` is an item of rebookApi.listDueRules. */
export const buildRebookMessage = ({ propertyName, lastJobAt }, profile, today) => {
  const propertyText = propertyName ? ` for ${propertyName}` : "";
  const lastJobText = lastJobAt ? ` The last one was on ${formatShortDate(lastJobAt, today)}.` : "";
  return {
    subject: `Your next visit from ${profile.name}`,
    body: `Hi, it's ${profile.name}. It's about time for your next visit${propertyText}.${lastJobText} Would you like to book a day?`,
  };
};

export const buildReviewMessage = ({ name, reviewLink }) => ({
  subject: `Thank you from ${name}`,
  body: `Hi, it's ${name}. Thank you for your business! If you have a minute, a review would mean a lot: ${reviewLink}`,
});
