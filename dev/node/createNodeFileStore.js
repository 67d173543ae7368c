import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const createDirectoryUri = (parentDirectory, name) => {
  const directory = path.join(parentDirectory, name);
  fs.mkdirSync(directory, { recursive: true });
  return `${pathToFileURL(directory).href}/`;
};

// Plain Uint8Arrays, as on a phone: libraries take other code paths for a Node Buffer.
const openReader = async (uri) => {
  const descriptor = fs.openSync(fileURLToPath(uri), "r");
  const { size } = fs.fstatSync(descriptor);
  return {
    size,
    read: async (offset, length) => {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes;
    },
    close: async () => fs.closeSync(descriptor),
  };
};

const createNodeFileStore = (directory) => ({
  documentDirectoryUri: createDirectoryUri(directory, "documents"),
  cacheDirectoryUri: createDirectoryUri(directory, "cache"),
  getFreeBytes: async () => {
    const { bavail, bsize } = fs.statfsSync(directory);
    return bavail * bsize;
  },
  getFileSize: async (uri) =>
    fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
  readBytes: async (uri) => {
    const reader = await openReader(uri);
    return reader.read(0, reader.size).finally(reader.close);
  },
  readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), "base64"),
  writeBytes: async (uri, bytes) => fs.writeFileSync(fileURLToPath(uri), bytes),
  writeBase64: async (uri, base64) => fs.writeFileSync(fileURLToPath(uri), base64, "base64"),
  openReader,
  openWriter: async (uri) => {
    const descriptor = fs.openSync(fileURLToPath(uri), "wx");
    return {
      write: async (bytes) => fs.writeFileSync(descriptor, bytes),
      close: async () => fs.closeSync(descriptor),
    };
  },
  copyFile: async (sourceUri, targetUri) =>
    fs.copyFileSync(fileURLToPath(sourceUri), fileURLToPath(targetUri), fs.constants.COPYFILE_EXCL),
  moveFile: async (sourceUri, targetUri) => {
    // Unlike rename, link fails when the target exists.
    fs.linkSync(fileURLToPath(sourceUri), fileURLToPath(targetUri));
    fs.unlinkSync(fileURLToPath(sourceUri));
  },
  deleteFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
  deleteDirectory: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true, recursive: true }),
  createDirectory: async (uri) => {
    fs.mkdirSync(fileURLToPath(uri), { recursive: true });
  },
  listDirectory: async (uri) =>
    fs.existsSync(fileURLToPath(uri)) ? [...fs.readdirSync(fileURLToPath(uri))] : [],
});

export default createNodeFileStore;
