import { requireRecord } from "../../../helpers/errors.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { parseInput } from "../../../helpers/validation.js";
import { propertySchema } from "../lib/propertySchema.js";

export const readProperty = (executor, id) =>
  executor.getFirst("SELECT * FROM properties WHERE id = ?", [id]);

export const requireProperty = async (executor, id) =>
  requireRecord(await readProperty(executor, id), "property", id);

const parsePropertyColumns = (input) => {
  const values = parseInput(propertySchema, input);
  return {
    ...values,
    searchText: buildSearchText(values.name, values.address, values.plate?.replaceAll(" ", "")),
  };
};

/** Each of `inputs` has `clientId` and the fields of propertySchema. Resolves to the new ids. */
export const insertProperties = async ({ clock, crypto }, transaction, inputs) => {
  const rows = inputs.map((input) => ({
    id: crypto.createId(),
    clientId: input.clientId,
    ...parsePropertyColumns(input),
    createdAt: clock.getNow(),
  }));
  await transaction.insertRows("properties", rows);
  return rows.map(({ id }) => id);
};

/** Fields that `changes` omits keep their values. */
export const updatePropertyRow = async (transaction, id, changes) => {
  const property = await requireProperty(transaction, id);
  await transaction.updateRow("properties", id, parsePropertyColumns({ ...property, ...changes }));
};
