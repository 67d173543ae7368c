import { AppError, requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { requirePro } from "../../plan/api/quotas.js";
import BUILT_IN_TEMPLATES from "../lib/builtInTemplates.js";
import { templateSchema } from "../lib/templateSchema.js";
import { readTemplate } from "./templateRows.js";

const BUILT_IN_SUMMARIES = BUILT_IN_TEMPLATES.map(({ items, ...template }) => ({
  ...template,
  itemCount: items.length,
  requiredItemCount: items.filter((item) => item.isRequired).length,
}));

const parseTemplateColumns = (input) => {
  const { name, items } = parseInput(templateSchema, input);
  return { name, itemsJson: JSON.stringify(items) };
};

const requireWritableTemplate = async (services, transaction, id) => {
  const template = requireRecord(await readTemplate(transaction, id), "template", id);
  if (template.isBuiltIn) {
    throw new AppError("READ_ONLY", `Template id (${id}) is built in`, {
      userMessage: "A built-in template can't be changed. Duplicate it to make your own.",
    });
  }
  await requirePro(services, transaction, "templates");
};

/** Every write needs Pro. Without it, custom templates can still be read and used on jobs. */
const templateApi = {
  /** Custom templates by name, then the built-in ones, each with item counts instead of items. */
  listTemplates: async ({ database }) => {
    const rows = await database.getAll(
      `SELECT id, name, json_array_length(itemsJson) AS itemCount,
         (SELECT SUM(value ->> 'isRequired') FROM json_each(itemsJson)) AS requiredItemCount
       FROM checklistTemplates ORDER BY name COLLATE NOCASE, createdAt`,
    );
    return [
      ...rows.map((row) => ({ ...row, icon: "list", isBuiltIn: false })),
      ...BUILT_IN_SUMMARIES,
    ];
  },

  getTemplate: ({ database }, id) => readTemplate(database, id),

  createTemplate: (services, input) =>
    services.database.runTransaction(async (transaction) => {
      const columns = parseTemplateColumns(input);
      await requirePro(services, transaction, "templates");
      const id = services.crypto.createId();
      const createdAt = services.clock.getNow();
      await transaction.insertRow("checklistTemplates", { id, ...columns, createdAt });
      return id;
    }),

  updateTemplate: (services, id, input) =>
    services.database.runTransaction(async (transaction) => {
      await requireWritableTemplate(services, transaction, id);
      await transaction.updateRow("checklistTemplates", id, {
        ...parseTemplateColumns(input),
        updatedAt: services.clock.getNow(),
      });
    }),

  deleteTemplate: (services, id) =>
    services.database.runTransaction(async (transaction) => {
      await requireWritableTemplate(services, transaction, id);
      await transaction.deleteRow("checklistTemplates", id);
    }),
};

export default templateApi;
