import { requireRecord } from "../../../helpers/errors.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { foldText } from "../../../helpers/text.js";
import { parseInput } from "../../../helpers/validation.js";
import { clientSchema } from "../lib/clientSchema.js";
import { buildMatchKeys } from "../lib/matchKeys.js";

export const readClient = (executor, id) =>
  executor.getFirst("SELECT * FROM clients WHERE id = ?", [id]);

export const requireClient = async (executor, id) =>
  requireRecord(await readClient(executor, id), "client", id);

/** The editable columns, and those derived from them. */
export const buildClientColumns = ({ name, phone, email, address, notes }) => {
  const keys = buildMatchKeys({ name, phone, email });
  return {
    name,
    phone: phone ?? null,
    email: email ?? null,
    address: address ?? null,
    notes: notes ?? null,
    sortName: foldText(name),
    searchText: buildSearchText(name, phone, email, address),
    nameKey: keys.name,
    phoneKey: keys.phone,
    emailKey: keys.email,
  };
};

/** A new row from `values` that clientSchema has validated. */
export const buildClientRow = ({ crypto, clock }, values) => ({
  id: crypto.createId(),
  ...buildClientColumns(values),
  isArchived: false,
  createdAt: clock.getNow(),
});

export const updateClientRow = async (transaction, id, changes) => {
  const client = await requireClient(transaction, id);
  const values = parseInput(clientSchema, { ...client, ...changes });
  await transaction.updateRow("clients", id, buildClientColumns(values));
};

export const updateClientArchived = async (transaction, id, isArchived) => {
  requireRecord(await transaction.updateRow("clients", id, { isArchived }), "client", id);
};
