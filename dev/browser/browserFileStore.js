// The fileStore adapter over the origin private file system. public/fileServiceWorker.js serves it.
const ROOT_URI = `${globalThis.location?.origin}/device/`;

const parseNames = (uri) =>
  new URL(uri).pathname.split("/").filter(Boolean).map(decodeURIComponent);

const openDirectory = async (names, options) => {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, options);
  return directory;
};

const openFileHandle = async (uri, options) => {
  const names = parseNames(uri);
  return (await openDirectory(names.slice(0, -1))).getFileHandle(names.at(-1), options);
};

const catchNotFound = (promise, fallback) =>
  promise.catch((error) => {
    if (error.name === "NotFoundError") return fallback;
    throw error;
  });

export const readBlob = async (uri) => (await openFileHandle(uri)).getFile();

const openStream = async (uri) => (await openFileHandle(uri, { create: true })).createWritable();

const writeData = async (uri, data) => {
  const stream = await openStream(uri);
  await stream.write(data);
  await stream.close();
};

const getFileSize = async (uri) => (await catchNotFound(readBlob(uri), null))?.size ?? null;

const requireAbsent = async (uri) => {
  if ((await getFileSize(uri)) !== null) throw new Error(`A file already exists at uri (${uri})`);
};

const deleteEntry = (uri, options) => {
  const names = parseNames(uri);
  return catchNotFound(
    openDirectory(names.slice(0, -1)).then((parent) => parent.removeEntry(names.at(-1), options)),
  );
};

const copyFile = async (sourceUri, targetUri) => {
  await requireAbsent(targetUri);
  await writeData(targetUri, await readBlob(sourceUri));
};

const toBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());
const readBytes = async (uri) => toBytes(await readBlob(uri));

export const browserFileStore = {
  documentDirectoryUri: `${ROOT_URI}documents/`,
  cacheDirectoryUri: `${ROOT_URI}cache/`,
  getFreeBytes: async () => {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  getFileSize,
  readBytes,
  readBase64: async (uri) => (await readBytes(uri)).toBase64(),
  writeBytes: writeData,
  writeBase64: (uri, base64) => writeData(uri, Uint8Array.fromBase64(base64)),
  openReader: async (uri) => {
    const blob = await readBlob(uri);
    return {
      size: blob.size,
      read: (offset, length) => toBytes(blob.slice(offset, offset + length)),
      close: async () => {},
    };
  },
  openWriter: async (uri) => {
    await requireAbsent(uri);
    const stream = await openStream(uri);
    return { write: (bytes) => stream.write(bytes), close: () => stream.close() };
  },
  copyFile,
  moveFile: async (sourceUri, targetUri) => {
    await copyFile(sourceUri, targetUri);
    await deleteEntry(sourceUri);
  },
  deleteFile: (uri) => deleteEntry(uri),
  deleteDirectory: (uri) => deleteEntry(uri, { recursive: true }),
  createDirectory: async (uri) => {
    await openDirectory(parseNames(uri), { create: true });
  },
  listDirectory: async (uri) => {
    const directory = await catchNotFound(openDirectory(parseNames(uri)), null);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
};

/** Writes `blob` under a generated name, as the phone's libraries do. Resolves to its URI. */
export const writeCacheFile = async (blob, extension) => {
  const directoryUri = `${browserFileStore.cacheDirectoryUri}temporary/`;
  const uri = `${directoryUri}${crypto.randomUUID()}.${encodeURIComponent(extension)}`;
  await browserFileStore.createDirectory(directoryUri);
  await writeData(uri, blob);
  return uri;
};

/** Resolves once the service worker answers this page's requests. */
export const startFileServiceWorker = async () => {
  const { serviceWorker } = navigator;
  // Registering again would wait for the update check that follows each navigation.
  if (serviceWorker.controller) return;
  await serviceWorker.register("/fileServiceWorker.js");
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    active.postMessage("claim");
  });
};
