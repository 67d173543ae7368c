import { Directory, File, FileMode, Paths } from "expo-file-system";

const deleteIfPresent = (entry) => {
  if (entry.exists) entry.delete();
};

/** Files by percent-encoded URI. A directory's URI ends with a slash. */
const fileStore = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,

  getFreeBytes: async () => Paths.availableDiskSpace,

  /** Resolves to null for a missing file. */
  getFileSize: async (uri) => {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  writeBytes: async (uri, bytes) => new File(uri).write(bytes),
  writeBase64: async (uri, base64) => new File(uri).write(base64, { encoding: "base64" }),

  /** `read` returns fewer than `length` bytes at the end of the file. */
  openReader: async (uri) => {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      read: async (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  /** Creates the file, and rejects when it exists. `write` appends. */
  openWriter: async (uri) => {
    const file = new File(uri);
    file.create();
    const handle = file.open(FileMode.Truncate);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  // Both reject when the target exists.
  copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri)),
  moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),

  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
  createDirectory: async (uri) =>
    new Directory(uri).create({ intermediates: true, idempotent: true }),

  /** The names of the entries, or an empty array for a missing directory. */
  listDirectory: async (uri) => {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};

export default fileStore;
