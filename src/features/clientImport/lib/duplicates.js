import { buildMatchKeys, findBestMatch } from "../../clients/lib/clientMatching.js";
import { visitItems } from "./incrementalTasks.js";
import { createClientMerger } from "./sites.js";

// Bounds a lookup when thousands of rows share a name or a number.
const MAX_BUCKET_SIZE = 10;

/**
 * An index of items `{ keys, client }`, which gives findBestMatch only those that can match. A full
 * bucket of one detail overflows into buckets of that detail and a name.
 */
const createClientIndex = (countryCode) => {
  const buckets = new Map();
  const isFull = (bucketKey) => buckets.get(bucketKey)?.length >= MAX_BUCKET_SIZE;
  const listBucketKeys = ({ name, surname, details }) => {
    const bucketKeys = [name];
    for (const { field, key } of details) {
      const bucketKey = field === "address" ? `${key}:${surname}` : key;
      bucketKeys.push(bucketKey);
      if (isFull(bucketKey)) bucketKeys.push(`${bucketKey}:${name}`);
    }
    return bucketKeys;
  };

  return {
    addItem: (item) => {
      for (const bucketKey of listBucketKeys(item.keys)) {
        const bucket = buckets.get(bucketKey);
        if (!bucket) buckets.set(bucketKey, [item]);
        else if (!isFull(bucketKey) && !bucket.includes(item)) bucket.push(item);
      }
    },
    findMatch: (keys) => {
      const items = [];
      for (const bucketKey of listBucketKeys(keys)) {
        if (buckets.has(bucketKey)) items.push(...buckets.get(bucketKey));
      }
      return findBestMatch(keys, items, countryCode);
    },
  };
};

/** The task that returns the index of `clients`. */
export function* indexClients(clients, countryCode) {
  const index = createClientIndex(countryCode);
  yield* visitItems(clients, (client) =>
    index.addItem({ client, keys: buildMatchKeys(client, countryCode) }),
  );
  return index;
}

/** The task that gives each of `entries` its `keys`. */
export const assignMatchKeys = (entries, countryCode) =>
  visitItems(entries, (entry) => (entry.keys = buildMatchKeys(entry.client, countryCode)));

/**
 * The task that gives each of `entries`, which have `keys`, a `match`:
 * - null for a new client;
 * - `{ type: "saved" }` when `savedIndex` has it;
 * - `{ type: "repeated" }` when it is merged into an earlier entry;
 * - `{ type: "similar", name, field }` when it is possibly a saved client or an earlier entry.
 * With `areDistinct`, the entries are not compared with each other.
 */
export function* markDuplicates(entries, { savedIndex, countryCode, areDistinct }) {
  const fileIndex = createClientIndex(countryCode);
  const merger = createClientMerger(countryCode);

  const mergeEntries = (original, { client }) => {
    if (!merger.mergeClient(original.client, client)) return false;
    original.keys = buildMatchKeys(original.client, countryCode);
    fileIndex.addItem(original);
    return true;
  };

  const findMatch = (entry) => {
    const savedMatch = savedIndex.findMatch(entry.keys);
    if (savedMatch?.isSame) return { type: "saved" };
    const fileMatch = areDistinct ? null : fileIndex.findMatch(entry.keys);
    if (fileMatch?.isSame && mergeEntries(fileMatch.item, entry)) return { type: "repeated" };
    fileIndex.addItem(entry);
    const match = savedMatch ?? fileMatch;
    return match && { type: "similar", name: match.item.client.name, field: match.field ?? "name" };
  };

  yield* visitItems(entries, (entry) => (entry.match = findMatch(entry)));
  yield* merger.assignSites();
}

export const isImportable = ({ match }) => match === null || match.type === "similar";
