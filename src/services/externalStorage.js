import { Directory, File, Paths } from "expo-file-system";
import { StorageAccessFramework } from "expo-file-system/legacy";

// The provider of the phone's storage, SD cards and USB drives. Its document ids are paths.
const LOCAL_PROVIDER_PREFIX = "content://com.android.externalstorage.documents/";
const CANCELLATION_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

const hasPath = (uri) => uri.startsWith("file://") || uri.startsWith(LOCAL_PROVIDER_PREFIX);

// A document id starts with its volume, as in "primary:Backups".
const getName = (uri) => Paths.basename(uri).split(":").at(-1);

/** A directory outside the app. fileStore can copy, size and delete the files that it lists. */
const externalStorage = {
  /**
   * Resolves to `{ uri, name }`, or to null when the user cancels. `name` is null when the URI does
   * not tell it. Android keeps the access across restarts, and iOS until the app closes. Pass
   * `initialUri` only on iOS: Android cannot serialize it when it destroys the app behind the picker.
   */
  pickDirectory: async (initialUri) => {
    try {
      const { uri } = await Directory.pickDirectoryAsync(initialUri);
      return { uri, name: (hasPath(uri) && getName(uri)) || null };
    } catch (error) {
      if (CANCELLATION_CODES.includes(error.code)) return null;
      throw error;
    }
  },

  /** Resolves to `[{ uri, name }]`. Rejects when the directory is missing or not accessible. */
  listFiles: async (directoryUri) => {
    if (directoryUri.startsWith(LOCAL_PROVIDER_PREFIX)) {
      // Directory.list() would block the JavaScript thread for one provider query per file.
      const uris = await StorageAccessFramework.readDirectoryAsync(directoryUri);
      return uris.map((uri) => ({ uri, name: getName(uri) }));
    }
    const directory = new Directory(directoryUri);
    const listUris = () => directory.list().map(({ uri }) => uri);
    const uris = listUris();
    if (hasPath(directoryUri)) return uris.map((uri) => ({ uri, name: getName(uri) }));

    // A cloud provider's ids are opaque. Only info() has the names, from a listing of its own.
    const names = directory.info().files;
    // list() is empty, and does not throw, for a deleted directory or revoked access.
    if (!names)
      throw new Error(`directoryUri (${directoryUri}) does not exist or is not accessible`);
    if (names.length !== uris.length || listUris().join() !== uris.join()) {
      throw new Error(`The listing of directoryUri (${directoryUri}) changed while it was read`);
    }
    return uris.map((uri, index) => ({ uri, name: names[index] }));
  },

  /** Copies a file under its own name, and rejects when that exists. It is not atomic. */
  copyToDirectory: async (sourceUri, directoryUri) =>
    new File(sourceUri).copy(new Directory(directoryUri)),
};

export default externalStorage;
