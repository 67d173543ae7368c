import getTemporaryDirectoryUri from "../../../helpers/getTemporaryDirectoryUri.js";

/** The URI for a new cache file named exactly `fileName`, which the share sheet displays. */
export const createTemporaryUri = async (services, fileName) => {
  const directoryUri = `${getTemporaryDirectoryUri(services)}${services.crypto.createId()}/`;
  await services.fileStore.createDirectory(directoryUri);
  return directoryUri + encodeURIComponent(fileName);
};

/** Runs at launch: another app can still be reading a shared file after the share sheet closes. */
export const deleteTemporaryFiles = (services) =>
  services.fileStore.deleteDirectory(getTemporaryDirectoryUri(services));

/**
 * Runs `task(trackUri)`, then deletes each cache file whose URI it passed to `trackUri`.
 * A failed deletion does not fail the task: the next launch deletes that file.
 */
export const runWithTemporaryFiles = async ({ fileStore }, task) => {
  const uris = [];
  try {
    return await task((uri) => {
      uris.push(uri);
      return uri;
    });
  } finally {
    await Promise.allSettled(uris.map((uri) => fileStore.deleteFile(uri)));
  }
};
