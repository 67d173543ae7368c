import { getStreetLine, isSameAddress } from "../../clients/lib/addresses.js";

// A site is `{ name?, address }`.

// Bounds the comparisons for a client with thousands of sites. Exact repeats are always found.
const MAX_COMPARED_SITE_COUNT = 10;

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

/** The inverse of assignSites. */
export const listSites = ({ address, properties }) =>
  properties?.map((site) => ({
    name: site.name === getStreetLine(site.address) ? undefined : site.name,
    address: site.address,
  })) ?? (address ? [{ address }] : []);
