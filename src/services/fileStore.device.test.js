import { randomUUID } from "node:crypto";
import createNodeFileStore from "../../dev/node/createNodeFileStore.js";
import { createTestDirectory } from "../../dev/testing/testServices.js";
import deviceFileStore from "./fileStore.js";

const BYTES = Uint8Array.of(1, 2, 3);

// The device adapter runs over the in-memory native module that expo-file-system ships.
describe.each([
  ["device", () => deviceFileStore],
  ["Node", () => createNodeFileStore(createTestDirectory())],
])("the %s adapter", (adapterName, createAdapter) => {
  let fileStore;
  let directoryUri;
  const getUri = (fileName) => directoryUri + encodeURIComponent(fileName);

  beforeEach(async () => {
    fileStore = createAdapter();
    directoryUri = `${fileStore.cacheDirectoryUri}parent/${randomUUID()}/`;
    await fileStore.createDirectory(directoryUri);
    await fileStore.writeBytes(getUri("source"), BYTES);
  });

  test("replaces a file's content, and reads it as bytes and as base64", async () => {
    expect(await fileStore.readBase64(getUri("source"))).toBe("AQID");
    await fileStore.writeBase64(getUri("source"), "CQ==");
    expect(await fileStore.readBytes(getUri("source"))).toEqual(Uint8Array.of(9));
    expect(await fileStore.getFileSize(getUri("source"))).toBe(1);
  });

  test("tolerates a missing entry everywhere but in a read", async () => {
    await fileStore.deleteFile(getUri("missing"));
    await fileStore.deleteDirectory(`${getUri("missing")}/`);
    expect(await fileStore.getFileSize(getUri("missing"))).toBeNull();
    expect(await fileStore.listDirectory(`${getUri("missing")}/`)).toEqual([]);
    await expect(fileStore.readBytes(getUri("missing"))).rejects.toThrow(/not exist|ENOENT/);
  });

  test("keeps the files of a directory that is created again, and deletes them with it", async () => {
    await fileStore.createDirectory(directoryUri);
    expect(await fileStore.listDirectory(directoryUri)).toEqual(["source"]);
    await fileStore.deleteDirectory(directoryUri);
    expect(await fileStore.getFileSize(getUri("source"))).toBeNull();
  });

  test("copies and moves to a name that needs percent-encoding", async () => {
    const fileName = "Café #1 - 100%.pdf";
    await fileStore.copyFile(getUri("source"), getUri("copy"));
    await fileStore.moveFile(getUri("copy"), getUri(fileName));
    expect((await fileStore.listDirectory(directoryUri)).sort()).toEqual([fileName, "source"]);
    expect(await fileStore.readBytes(getUri(fileName))).toEqual(BYTES);
  });

  test("never replaces a file by a copy, a move or a writer", async () => {
    const [otherUri, targetUri] = [getUri("other"), getUri("source")];
    await fileStore.writeBytes(otherUri, Uint8Array.of(9));
    await expect(fileStore.copyFile(otherUri, targetUri)).rejects.toThrow("already exists");
    await expect(fileStore.moveFile(otherUri, targetUri)).rejects.toThrow("already exists");
    await expect(fileStore.openWriter(targetUri)).rejects.toThrow("already exists");
    expect(await fileStore.readBytes(targetUri)).toEqual(BYTES);
  });

  test("appends through a writer, and reads at any offset up to the end", async () => {
    const writer = await fileStore.openWriter(getUri("archive"));
    await writer.write(BYTES);
    await writer.write(BYTES.subarray(1));
    await writer.close();

    const reader = await fileStore.openReader(getUri("archive"));
    expect(reader.size).toBe(5);
    expect(await reader.read(3, 10)).toEqual(Uint8Array.of(2, 3));
    expect(await reader.read(0, 1)).toEqual(Uint8Array.of(1));
    await reader.close();
  });
});
