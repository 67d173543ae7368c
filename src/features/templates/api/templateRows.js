import BUILT_IN_TEMPLATES from "../lib/builtInTemplates.js";

/**
 * `{ id, name, isBuiltIn, updatedAt?, items: [{ text, heading?, isRequired }] }`, or null for a null
 * or unknown `id`.
 */
export const readTemplate = async (executor, id) => {
  if (!id) return null;
  const builtInTemplate = BUILT_IN_TEMPLATES.find((template) => template.id === id);
  if (builtInTemplate) return builtInTemplate;
  const row = await executor.getFirst("SELECT * FROM checklistTemplates WHERE id = ?", [id]);
  return (
    row && {
      id,
      name: row.name,
      isBuiltIn: false,
      updatedAt: row.updatedAt,
      items: JSON.parse(row.itemsJson),
    }
  );
};
