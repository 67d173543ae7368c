// For a column of trips, it must equal the expression in the index tripsByEndpoints.
export const buildAddressKeySql = (sql) =>
  `lower(replace(replace(replace(replace(${sql}, ' ', ''), ',', ''), '.', ''), char(10), ''))`;
export const ORIGIN_KEY_SQL = buildAddressKeySql("origin");
export const DESTINATION_KEY_SQL = buildAddressKeySql("destination");

const buildLastMilesSql = (originIndex, destinationIndex) => `(
  SELECT miles FROM trips INDEXED BY tripsByEndpoints
  WHERE ${ORIGIN_KEY_SQL} = ${buildAddressKeySql(`value ->> ${originIndex}`)}
    AND ${DESTINATION_KEY_SQL} = ${buildAddressKeySql(`value ->> ${destinationIndex}`)}
  ORDER BY date DESC LIMIT 1)`;

export const KNOWN_MILES_SQL = `
  SELECT coalesce(${buildLastMilesSql(0, 1)}, ${buildLastMilesSql(1, 0)}) AS miles
  FROM json_each(?) ORDER BY key`;

/**
 * Resolves to `{ miles }` for each `[origin, destination]` of `routes`: that of the latest trip that
 * way, else the other way, else null.
 */
export const readKnownDistances = (executor, routes) =>
  executor.getAll(KNOWN_MILES_SQL, [JSON.stringify(routes)]);
