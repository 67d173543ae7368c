import { MAX_NOTES_LENGTH } from "../../../helpers/limits.js";
import { buildMatchKeys } from "../../clients/lib/matchKeys.js";
import { formatExtraValue } from "./buildClient.js";
import { visitItems } from "./incrementalTasks.js";

const DETAIL_FIELDS = ["phone", "email", "address"];
const FIELD_MASKS = Array.from({ length: 2 ** DETAIL_FIELDS.length }, (_, mask) => mask);

/** One bit for each of DETAIL_FIELDS that has a value. */
const getFieldMask = (keys) =>
  DETAIL_FIELDS.reduce((mask, field, bit) => (keys[field] ? mask | (1 << bit) : mask), 0);

/**
 * An index of items `{ keys, client }`. Two clients are duplicates when they have one name and
 * either share a phone, email or address, or have none of these that can be compared. Lookups take
 * constant time, also when every row has the same name.
 */
const createClientIndex = () => {
  const itemsByName = new Map();
  const itemsByContact = new Map();

  return {
    addItem: (item) => {
      const { keys } = item;
      if (!itemsByName.has(keys.name)) itemsByName.set(keys.name, new Map());
      const sameNameItems = itemsByName.get(keys.name).set(getFieldMask(keys), item);
      for (const field of DETAIL_FIELDS) if (keys[field]) sameNameItems.set(keys[field], item);
      for (const key of [keys.phone, keys.email]) if (key) itemsByContact.set(key, item);
    },

    findDuplicate: (keys) => {
      const sameNameItems = itemsByName.get(keys.name);
      if (!sameNameItems) return undefined;
      const hasNoComparableField = (item) =>
        item && (getFieldMask(item.keys) & getFieldMask(keys)) === 0;
      return (
        DETAIL_FIELDS.map((field) => sameNameItems.get(keys[field])).find(Boolean) ??
        FIELD_MASKS.map((mask) => sameNameItems.get(mask)).find(hasNoComparableField)
      );
    },

    findSharedContact: (keys) => itemsByContact.get(keys.phone) ?? itemsByContact.get(keys.email),
  };
};

/** The task that returns the index of `clients`. */
export function* indexClients(clients) {
  const index = createClientIndex();
  yield* visitItems(clients, (client) => index.addItem({ keys: buildMatchKeys(client), client }));
  return index;
}

/** The task that returns a copy of `entries` with the `keys` of each client. */
export function* addMatchKeys(entries) {
  const keyedEntries = [];
  yield* visitItems(entries, (entry) =>
    keyedEntries.push({ ...entry, keys: buildMatchKeys(entry.client) }),
  );
  return keyedEntries;
}

// Some apps export one row for each property of a client, so a repeated row can add an address.
const mergeClients = (original, repeated) => {
  const client = { ...original.client };
  const addedNotes = repeated.client.notes?.split("\n") ?? [];
  for (const field of DETAIL_FIELDS) {
    const value = repeated.client[field];
    if (!client[field]) client[field] = value;
    else if (value && original.keys[field] !== repeated.keys[field])
      addedNotes.push(formatExtraValue(field, value));
  }
  const newLines = addedNotes.filter((line) => !`\n${client.notes}\n`.includes(`\n${line}\n`));
  return { ...client, notes: [client.notes, ...newLines].filter(Boolean).join("\n") || null };
};

/**
 * The task that gives each of `entries`, the result of addMatchKeys, a `match`:
 * - null for a new client;
 * - `{ type: "saved" }` when `savedIndex` has it;
 * - `{ type: "repeated" }` when it is merged into an earlier entry;
 * - `{ type: "similar", name }` when a saved client of another name has its phone or email.
 */
export function* markDuplicates(entries, savedIndex) {
  const fileIndex = createClientIndex();

  const findMatch = (entry) => {
    if (savedIndex.findDuplicate(entry.keys)) return { type: "saved" };
    const original = fileIndex.findDuplicate(entry.keys);
    const client = original && mergeClients(original, entry);
    if (client && (client.notes ?? "").length <= MAX_NOTES_LENGTH) {
      fileIndex.addItem(Object.assign(original, { client, keys: buildMatchKeys(client) }));
      return { type: "repeated" };
    }
    fileIndex.addItem(entry);
    const similarItem = savedIndex.findSharedContact(entry.keys);
    return similarItem ? { type: "similar", name: similarItem.client.name } : null;
  };

  yield* visitItems(entries, (entry) => (entry.match = findMatch(entry)));
}

export const isImportable = ({ match }) => match === null || match.type === "similar";
