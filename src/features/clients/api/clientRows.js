import { requireRecord } from "../../../helpers/errors.js";
import { buildLookupText } from "../../../helpers/lookupText.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { foldText } from "../../../helpers/text.js";
import { parseInput } from "../../../helpers/validation.js";
import { clientFormSchema } from "../lib/clientSchema.js";
import { CONTACT_FIELDS, listFieldValues } from "../lib/extraValues.js";

export const readClient = (executor, id) =>
  executor.getFirst("SELECT * FROM clients WHERE id = ?", [id]);

export const requireClient = async (executor, id) =>
  requireRecord(await readClient(executor, id), "client", id);

/** The editable columns, and those derived from them. */
export const buildClientColumns = (values) => ({
  name: values.name,
  phone: values.phone ?? null,
  email: values.email ?? null,
  address: values.address ?? null,
  notes: values.notes ?? null,
  isTaxExempt: Boolean(values.isTaxExempt),
  dueDays: values.dueDays ?? null,
  sortName: foldText(values.name),
  searchText: buildSearchText(
    ...["name", ...CONTACT_FIELDS].flatMap((field) => listFieldValues(values, field)),
  ),
  lookupText: buildLookupText({
    name: values.name,
    phones: listFieldValues(values, "phone"),
    emails: listFieldValues(values, "email"),
  }),
});

/** A new row from `values` that clientSchema has validated. */
export const buildClientRow = ({ crypto, clock }, values) => ({
  id: crypto.createId(),
  ...buildClientColumns(values),
  isArchived: false,
  createdAt: clock.getNow(),
});

export const updateClientRow = async (transaction, id, changes) => {
  const client = await requireClient(transaction, id);
  const values = parseInput(clientFormSchema, { ...client, ...changes });
  await transaction.updateRow("clients", id, {
    ...buildClientColumns(values),
    // Renamed, the walk-in client is a person, who must not get the payments of others.
    isWalkIn: client.isWalkIn && values.name === client.name,
  });
};

export const updateClientArchived = async (transaction, id, isArchived) => {
  requireRecord(await transaction.updateRow("clients", id, { isArchived }), "client", id);
};
