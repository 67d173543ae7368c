export const getDirectoryUri = ({ fileStore }, name) => `${fileStore.documentDirectoryUri}${name}/`;

export const getRegistryUri = (services) => getDirectoryUri(services, "database-registry");

export const getDailyCopiesUri = (services) => getDirectoryUri(services, "daily-copies");

/** Holds the media files of a new database until it is the active one. */
export const getStagingUri = (services, databaseName) =>
  getDirectoryUri(services, `staging-${databaseName}`);

/** Needs no database. A restore of version 1 named the directory `media-<id>`. */
export const findMediaDirectoryUri = async (services) => {
  const names = await services.fileStore.listDirectory(services.fileStore.documentDirectoryUri);
  return getDirectoryUri(services, names.find((name) => name.startsWith("media")) ?? "media");
};
