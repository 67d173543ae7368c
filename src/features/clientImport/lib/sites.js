import { MAX_NOTES_LENGTH } from "../../../helpers/limits.js";
import { getStreetLine, isSameAddress } from "../../clients/lib/addresses.js";
import mergeContactDetails from "../../clients/lib/mergeContactDetails.js";

// A site is `{ name?, address }`.

// Bounds the comparisons for a client with thousands of sites. Exact repeats are always found.
const MAX_COMPARED_SITE_COUNT = 10;
// Not the lines that hold a client's further phones and emails.
const LABELED_LINE_PATTERN = /^(?!Other |Phone:)[^:\n]+: .+/gm;

/** Merges the sites that differ only in the spelling or completeness of their address. */
export const removeRepeatedSites = (sites) => {
  if (sites.length < 2) return sites;
  const distinctSites = [];
  for (const site of new Map(
    sites.map((site) => [`${site.name}\n${site.address}`, site]),
  ).values()) {
    const original = distinctSites
      .slice(0, MAX_COMPARED_SITE_COUNT)
      .find(
        ({ name, address }) =>
          (!name || !site.name || name === site.name) && isSameAddress(address, site.address),
      );
    if (!original) distinctSites.push({ ...site });
    else if (site.address.length > original.address.length) original.address = site.address;
    if (original) original.name ??= site.name;
  }
  return distinctSites;
};

/** The `{ address, properties }` of a client with `sites`. One site alone needs no property. */
export const assignSites = (sites) => ({
  address: sites[0]?.address ?? null,
  properties:
    sites.length > 1 || sites[0]?.name
      ? sites.map(({ name, address }) => ({ name: name ?? getStreetLine(address), address }))
      : [],
});

/** The inverse of assignSites. The notes of a row with one site can be about that site. */
const listSites = ({ address, properties, notes }) =>
  (properties ?? (address ? [{ address }] : [])).map((site, index, sites) => ({
    name: site.name === getStreetLine(site.address ?? "") ? undefined : site.name,
    address: site.address ?? "",
    noteLines: (sites.length === 1 ? notes : site.accessNotes)?.match(LABELED_LINE_PATTERN) ?? [],
  }));

/**
 * The `{ address, properties, notes }` of a client whose rows were merged. A labeled note that
 * differs between its `sites`, such as a door code, moves from `notes` to each site's access notes.
 */
const assignMergedSites = (notes, sites) => {
  const distinctSites = removeRepeatedSites(sites);
  const getLabel = (line) => line.split(":")[0];
  const allLines = distinctSites.flatMap(({ noteLines }) => noteLines);
  const lastLines = new Map(allLines.map((line) => [getLabel(line), line]));
  const siteLabels = new Set(
    allLines.filter((line) => lastLines.get(getLabel(line)) !== line).map(getLabel),
  );
  const siteLines = new Set(allLines.filter((line) => siteLabels.has(getLabel(line))));
  const { address, properties } = assignSites(distinctSites);
  return {
    address,
    properties: properties.map((property, index) => ({
      ...property,
      accessNotes: distinctSites[index].noteLines.filter((line) => siteLines.has(line)).join("\n"),
    })),
    notes:
      notes
        ?.split("\n")
        .filter((line) => !siteLines.has(line))
        .join("\n") || null,
  };
};

/** Merges the rows of a client that has one for each property. Run the `assignSites` task last. */
export const createClientMerger = (countryCode) => {
  const sitesByClient = new Map();
  return {
    /** Changes `target` in place. Returns false, with nothing changed, if its notes would overflow. */
    mergeClient: (target, source) => {
      const details = mergeContactDetails(target, source, countryCode);
      if (details.notes?.length > MAX_NOTES_LENGTH) return false;
      if (!sitesByClient.has(target)) sitesByClient.set(target, listSites(target));
      sitesByClient.get(target).push(...listSites(source));
      Object.assign(target, details).address ??= source.address;
      return true;
    },
    *assignSites() {
      for (const [client, sites] of sitesByClient) {
        Object.assign(client, assignMergedSites(client.notes, sites));
        yield 1;
      }
    },
  };
};
