export const DRIVE_MODES = ["connected", "full", "missing"];

/**
 * A drive with the directory "Backups", kept in `fileStore` beside the app's own directories. As on
 * a phone, a copy to a full drive leaves a partial file, and iOS forgets the access at each launch.
 */
export const createFakeExternalStorage = ({ deviceState, platform }, fileStore) => {
  const directory = {
    uri: new URL("../Backups/", fileStore.cacheDirectoryUri).href,
    name: "Backups",
  };
  const getMode = () => deviceState.getState().driveMode ?? "connected";
  let hasAccess = platform === "android";

  const requireAccess = (directoryUri) => {
    if (hasAccess && getMode() !== "missing") return;
    throw new Error(`directoryUri (${directoryUri}) does not exist or is not accessible`);
  };

  return {
    getMode,
    setMode: (driveMode) => deviceState.updateState({ driveMode }),
    pickDirectory: async () => {
      if (getMode() === "missing") return null;
      hasAccess = true;
      await fileStore.createDirectory(directory.uri);
      return directory;
    },
    listFiles: async (directoryUri) => {
      requireAccess(directoryUri);
      const names = await fileStore.listDirectory(directoryUri);
      return names.map((name) => ({ uri: directoryUri + encodeURIComponent(name), name }));
    },
    copyToDirectory: async (sourceUri, directoryUri) => {
      requireAccess(directoryUri);
      const targetUri = directoryUri + sourceUri.split("/").at(-1);
      await fileStore.copyFile(sourceUri, targetUri);
      if (getMode() !== "full") return;
      await fileStore.writeBytes(targetUri, (await fileStore.readBytes(sourceUri)).subarray(0, 50));
      throw new Error("write failed: ENOSPC (No space left on device)");
    },
  };
};
