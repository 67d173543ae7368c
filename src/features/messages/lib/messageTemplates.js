import { z } from "zod";
import { groupBy } from "../../../helpers/arrays.js";
import { formatTime, formatWeekdayDate } from "../../../helpers/dates.js";
import { joinWithAnd } from "../../../helpers/text.js";
import { createOptionalTextSchema } from "../../../helpers/validation.js";
import { MAX_MESSAGE_LENGTH, MESSAGE_TYPES, PLACEHOLDER_NAMES } from "../constants.js";

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;

export const PLACEHOLDER_LIST = joinWithAnd(PLACEHOLDER_NAMES.map((name) => `{${name}}`));

const templateSchema = createOptionalTextSchema(MAX_MESSAGE_LENGTH).refine(
  (text) =>
    [...(text ?? "").matchAll(PLACEHOLDER_PATTERN)].every(([, name]) =>
      PLACEHOLDER_NAMES.includes(name),
    ),
  `Only ${PLACEHOLDER_LIST} can go in braces.`,
);

/** A template for each message type. Null selects the default one. */
export const messageTemplatesSchema = z.object(
  Object.fromEntries(Object.keys(MESSAGE_TYPES).map((type) => [type, templateSchema])),
);

const joinDistinct = (items, formatItem) => joinWithAnd([...new Set(items.map(formatItem))]);

/** `jobs` are one client's, each with `clientName`, `title`, `propertyName` and `startAt`. */
export const renderMessage = (template, { businessName, jobs, today }) => {
  const values = {
    client: jobs[0].clientName,
    business: businessName,
    job: joinDistinct(jobs, ({ title, propertyName }) =>
      propertyName ? `${title} (${propertyName})` : title,
    ),
    when: joinDistinct(
      groupBy(jobs, ({ startAt }) => formatWeekdayDate(startAt, today)),
      ([dateText, dayJobs]) =>
        `${dateText} at ${joinDistinct(dayJobs, ({ startAt }) => formatTime(startAt))}`,
    ),
  };
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name) => values[name]);
};
