import { toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import { MESSAGE_TYPES } from "../constants.js";
import { messageTemplatesSchema, renderMessage } from "../lib/messageTemplates.js";

const mapTemplates = ({ messageTemplatesJson }, mapTemplate) => {
  const editedTemplates = JSON.parse(messageTemplatesJson);
  return Object.fromEntries(
    Object.entries(MESSAGE_TYPES).map(([type, { template }]) => [
      type,
      mapTemplate(editedTemplates[type] ?? template),
    ]),
  );
};

/** Templates and texts are objects with the keys of MESSAGE_TYPES. */
const messageApi = {
  getTemplates: async ({ database }) => mapTemplates(await readProfile(database), String),

  /** Stores only the templates that differ from the default ones. */
  updateTemplates: ({ database }, input) =>
    database.runTransaction((transaction) => {
      const editedEntries = Object.entries(parseInput(messageTemplatesSchema, input)).filter(
        ([type, template]) => template && template !== MESSAGE_TYPES[type].template,
      );
      const messageTemplatesJson = JSON.stringify(Object.fromEntries(editedEntries));
      return updateProfileRow(transaction, { messageTemplatesJson });
    }),

  /** `jobs` is as for renderMessage. */
  getTexts: async ({ database, clock }, jobs) => {
    const profile = await readProfile(database);
    const context = { businessName: profile.name, jobs, today: toLocalDate(clock.getNow()) };
    return mapTemplates(profile, (template) => renderMessage(template, context));
  },
};

export default messageApi;
