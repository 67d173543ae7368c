import { buffer as readBuffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { crc32 } from "node:zlib";
import yauzl from "yauzl";

/**
 * Reads a ZIP with yauzl, which shares no code with the app, and verifies each CRC-32.
 * `source` is a file path or bytes. Calls `onEntry(name, content)` for each entry.
 */
export const visitZipEntries = async (source, onEntry) => {
  const options = { lazyEntries: true };
  const archive = await (typeof source === "string"
    ? promisify(yauzl.open)(source, options)
    : promisify(yauzl.fromBuffer)(Buffer.from(source), options));
  const openReadStream = promisify(archive.openReadStream.bind(archive));

  const visitEntry = async (entry) => {
    const content = await readBuffer(await openReadStream(entry));
    if (crc32(content) !== entry.crc32) throw new Error(`Entry ${entry.fileName} fails its CRC-32`);
    onEntry(entry.fileName, content);
    archive.readEntry();
  };
  await new Promise((resolve, reject) => {
    archive.on("entry", (entry) => visitEntry(entry).catch(reject));
    archive.on("end", resolve).on("error", reject).readEntry();
  });
};

/** Resolves to a Buffer for each entry name. */
export const readZipFile = async (source) => {
  const files = {};
  await visitZipEntries(source, (name, content) => (files[name] = content));
  return files;
};
