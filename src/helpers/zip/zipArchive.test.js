import fc from "fast-check";
import JSZip from "jszip";
import { createTestServices } from "../../../dev/testing/testServices.js";
import { computeCrc32 } from "../checksums.js";
import { listZipEntries, readZipEntry } from "./readZipArchive.js";
import writeZipArchive from "./writeZipArchive.js";

const filesArbitrary = fc.dictionary(
  fc.constantFrom("data.json", "media/a.jpg", "receipts/Café 東京.jpg", "empty.txt"),
  fc.uint8Array({ maxLength: 40_000, size: "max" }),
);

const createMemoryReader = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});

const toBase64ByName = (files) =>
  Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString("base64")]),
  );

const readAllEntries = async (reader) => {
  const files = {};
  for (const entry of await listZipEntries(reader))
    files[entry.name] = await readZipEntry(reader, entry);
  return toBase64ByName(files);
};

test("whole-archive jszip reads what writeZipArchive writes", async () => {
  const services = await createTestServices();
  const property = fc.asyncProperty(filesArbitrary, async (files) => {
    const uri = services.fileStore.cacheDirectoryUri + services.crypto.createId();
    await writeZipArchive(services, uri, async (addEntry) => {
      for (const [name, bytes] of Object.entries(files)) await addEntry(name, bytes);
    });
    const archiveBytes = await services.fileStore.readBytes(uri);
    const archive = await JSZip.loadAsync(archiveBytes, { checkCRC32: true });

    for (const [name, base64] of Object.entries(toBase64ByName(files))) {
      expect(await archive.file(name).async("base64")).toBe(base64);
    }
    expect(await readAllEntries(createMemoryReader(archiveBytes))).toEqual(toBase64ByName(files));
  });
  await fc.assert(property, { numRuns: 15, examples: [[{ "empty.txt": new Uint8Array() }]] });
});

test("reads deflated entries, data descriptors and an archive comment", async () => {
  const files = { large: new Uint8Array(3_000_000).fill(7), small: Uint8Array.of(1), empty: [] };
  const archive = new JSZip();
  for (const [name, bytes] of Object.entries(files)) archive.file(name, bytes);
  const archiveBytes = await archive.generateAsync({
    type: "uint8array",
    compression: "DEFLATE",
    streamFiles: true,
    comment: "Made on a computer",
  });
  expect(await readAllEntries(createMemoryReader(archiveBytes))).toEqual(toBase64ByName(files));
});

test("rejects a deflated entry that is larger than it declares", async () => {
  const archiveBytes = await new JSZip()
    .file("large", new Uint8Array(3_000_000))
    .generateAsync({ type: "uint8array", compression: "DEFLATE" });
  const reader = createMemoryReader(archiveBytes);
  const [entry] = await listZipEntries(reader);
  await expect(readZipEntry(reader, { ...entry, size: 5000 })).rejects.toMatchObject({
    code: "ZIP_CORRUPT",
  });
});

test("writes and reads ZIP64 records past 4 GiB and 65,535 entries", async () => {
  const entryCount = 66_000;
  const content = new Uint8Array(66_000).fill(9);
  const crc32 = computeCrc32(content);
  // A sparse file: it keeps a reference to each chunk, and all entries share one content array.
  const chunks = [];
  let size = 0;
  const write = async (bytes) => {
    chunks.push({ start: size, bytes });
    size += bytes.length;
  };
  const read = async (offset, length) => {
    const parts = chunks
      .filter(({ start, bytes }) => start < offset + length && start + bytes.length > offset)
      .map(({ start, bytes }) =>
        bytes.subarray(Math.max(0, offset - start), offset + length - start),
      );
    return new Uint8Array(Buffer.concat(parts));
  };
  const fileStore = { openWriter: async () => ({ write, close: async () => {} }) };

  await writeZipArchive({ fileStore, clock: { getNow: () => 0 } }, "sparse", async (addEntry) => {
    for (let index = 1; index < entryCount; index++) await addEntry("photo.jpg", content, crc32);
    await addEntry("last.txt", Uint8Array.of(4, 2));
  });
  const entries = await listZipEntries({ size, read });

  expect(entries).toHaveLength(entryCount);
  expect(entries.at(-1).localOffset).toBeGreaterThan(2 ** 32);
  expect([...(await readZipEntry({ size, read }, entries.at(-1)))]).toEqual([4, 2]);
});
