import { createTestServices, listMediaFiles } from "../../dev/testing/testServices.js";

const writeTemporaryFile = async ({ fileStore, crypto }) => {
  const uri = `${fileStore.cacheDirectoryUri}${crypto.createId()}.png`;
  await fileStore.writeBytes(uri, Uint8Array.of(1, 2, 3));
  return uri;
};

const setLogoFile = async ({ database }, logoFile) => {
  await database.runTransaction((transaction) =>
    transaction.updateRow("businessProfile", 1, { logoFile }),
  );
  return logoFile;
};

const storeLogo = async (services, beforeCommit) =>
  services.mediaStore.storeFiles([await writeTemporaryFile(services)], async ([fileName]) => {
    await beforeCommit?.();
    return setLogoFile(services, fileName);
  });

test("deletes a file after the commit that drops its last reference", async () => {
  const services = await createTestServices();
  await storeLogo(services);
  const replacementFile = await storeLogo(services);
  expect(await listMediaFiles(services)).toEqual([replacementFile]);

  await setLogoFile(services, null);
  expect(await listMediaFiles(services)).toEqual([]);
});

test("keeps a file when cleanup runs between its write and its commit", async () => {
  const services = await createTestServices();
  const logoFile = await storeLogo(services, services.mediaStore.deleteUnreferencedFiles);
  expect(await listMediaFiles(services)).toEqual([logoFile]);
});

test("a failed commit leaves no media file and keeps the source for a retry", async () => {
  const services = await createTestServices();
  const uri = await writeTemporaryFile(services);
  const rejectCommit = () => Promise.reject(new Error("disk is full"));

  await expect(services.mediaStore.storeFiles([uri], rejectCommit)).rejects.toThrow("disk is full");
  expect(await listMediaFiles(services)).toEqual([]);
  expect(await services.fileStore.getFileSize(uri)).toBe(3);
});

test("every column named *File has its cleanup triggers", async () => {
  const { database } = await createTestServices();
  const columns = await database.getAll(
    `SELECT tables.name || '_' || columns.name || '_delete' AS name
     FROM sqlite_schema tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND columns.name GLOB '*File'`,
  );
  const triggers = await database.getAll("SELECT name FROM sqlite_schema WHERE type = 'trigger'");
  expect(columns.length).toBeGreaterThan(0);
  expect(triggers).toEqual(expect.arrayContaining(columns));
});
