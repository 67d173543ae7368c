const getRootUri = ({ fileStore }) => `${fileStore.cacheDirectoryUri}temporary/`;

/** The URI for a new cache file named exactly `fileName`, which the share sheet displays. */
export const createTemporaryUri = async (services, fileName) => {
  const directoryUri = `${getRootUri(services)}${services.crypto.createId()}/`;
  await services.fileStore.createDirectory(directoryUri);
  return directoryUri + encodeURIComponent(fileName);
};

/** Runs at launch: another app can still be reading a shared file after the share sheet closes. */
export const deleteTemporaryFiles = (services) =>
  services.fileStore.deleteDirectory(getRootUri(services));
