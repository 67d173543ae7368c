import fc from "fast-check";
import { readZipFile } from "../../../../dev/node/readZipFile.js";
import {
  advanceDays,
  createBackupBytes,
  createBusinessServices,
  createEmptyServices,
  editCell,
  editData,
  editFiles,
  listDatabaseFiles,
  restoreBytes,
  zipFiles,
} from "../../../../dev/testing/backupFixtures.js";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createIssuedTestInvoice } from "../../../../dev/testing/invoiceFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestServices,
  listMediaFiles,
  readAllTables,
  readBusinessData,
} from "../../../../dev/testing/testServices.js";
import {
  CENTRAL_FIELDS,
  CENTRAL_HEADER_SIZE,
  writeField,
} from "../../../helpers/zip/zipRecords.js";
import calendarSyncApi from "../../calendarSync/api/calendarSyncApi.js";
import planApi from "../../plan/api/planApi.js";
import profileApi from "../../profile/api/profileApi.js";
import backupApi from "./backupApi.js";

const DEFLATE64_METHOD = 9;

test("every table and column is either backed up or deliberately left out", async () => {
  const services = await createBusinessServices();
  await services.database.runTransaction((transaction) =>
    transaction.executeScript(`INSERT INTO recoveredPhotos SELECT logoFile FROM businessProfile;
      INSERT INTO archivedPhotoFiles SELECT id, originalFile, 'Photos.zip' FROM photos`),
  );
  const { pages } = JSON.parse((await readZipFile(await createBackupBytes(services)))["data.json"]);
  const { media, ...tables } = await readBusinessData(services);
  const expectedColumns = Object.entries(tables).map(([table, rows]) => [
    table,
    Object.keys(rows[0] ?? {}),
  ]);

  expect(Object.fromEntries(pages.map(({ table, columns }) => [table, columns]))).toEqual(
    Object.fromEntries(expectedColumns),
  );
});

test.each([
  ["as written", (bytes) => bytes],
  ["with a reformatted data.json", (bytes) => editData(bytes, () => {})],
  [
    "with CRLF and a byte order mark",
    (bytes) =>
      editFiles(bytes, (files) => {
        files["data.json"] = `\ufeff${files["data.json"]}\n`.replaceAll("\n", "\r\n");
      }),
  ],
  [
    "zipped with backslashes",
    async (bytes) => zipFiles(await readZipFile(bytes), (name) => name.replace("/", "\\")),
  ],
  [
    "zipped again on a Mac",
    async (bytes) =>
      zipFiles(
        {
          ...(await readZipFile(bytes)),
          "media/.DS_Store": "x",
          "media/Thumbs.db": "x",
          "._data.json": "x",
        },
        (name) => `${name.startsWith("._") ? "__MACOSX/" : ""}Sauvegarde été/${name}`,
      ),
  ],
])("a backup %s restores on another installation", async (label, transformBytes) => {
  const source = await createBusinessServices();
  const target = await createEmptyServices();
  await restoreBytes(target, await transformBytes(await createBackupBytes(source)));

  expect(await readBusinessData(target)).toEqual(await readBusinessData(source));
  expect((await readAllTables(target)).invoiceStatusCounts).toEqual(
    (await readAllTables(source)).invoiceStatusCounts,
  );
  expect((await planApi.getPlanStatus(target)).isPro).toBe(false);
});

test("decimals and text keep their exact values across page boundaries", async () => {
  const source = await createTestServices();
  const rowArbitrary = fc.record({
    miles: fc.nat(20_000_000).map((value) => value / 10_000),
    purpose: fc.oneof(fc.string({ unit: "binary" }), fc.json()),
  });
  const rows = fc.sample(rowArbitrary, 2000).map((row, index) => ({
    ...row,
    id: String(index),
    date: "2026-01-01",
    source: "manual",
    createdAt: index,
  }));
  await source.database.runTransaction((transaction) => transaction.insertRows("trips", rows));

  const target = await createEmptyServices();
  await restoreBytes(target, await createBackupBytes(source));
  expect((await readBusinessData(target)).trips).toMatchObject(rows);
});

test.each([
  ["ZIP_UNRECOGNIZED", "isn't a Doneslip backup", () => Buffer.from("name,phone\n")],
  ["ZIP_UNRECOGNIZED", "isn't a Doneslip backup", () => new Uint8Array()],
  ["ZIP_TRUNCATED", "incomplete", (bytes) => bytes.subarray(0, bytes.length - 30)],
  ["BACKUP_UNRECOGNIZED", "isn't a Doneslip backup", () => zipFiles({ "summary.pdf": "x" })],
  ["BACKUP_UNRECOGNIZED", "isn't a Doneslip backup", () => zipFiles({ "data.json": "null" })],
  [
    "BACKUP_AMBIGUOUS",
    "more than one",
    (bytes) => editFiles(bytes, (files) => (files["old/data.json"] = "{}")),
  ],
  [
    "BACKUP_UNRECOGNIZED",
    "isn't a Doneslip backup",
    () => zipFiles({ "data.json": '{"schemaVersion":3}' }),
  ],
  ...["pages", "schemaVersion", "format"].map((key) => [
    "BACKUP_CORRUPT",
    "damaged",
    () =>
      zipFiles({
        "data.json": `{"format":"doneslip-backup","${key}":${"[".repeat(1e6)}${"]".repeat(1e6)}}`,
      }),
  ]),
  ["BACKUP_NEWER", "newer", (bytes) => editData(bytes, (data) => data.schemaVersion++)],
  [
    "BACKUP_UNSAFE_PATH",
    "outside",
    (bytes) => editFiles(bytes, (files) => (files["media/../x.db"] = "x")),
  ],
  [
    "BACKUP_UNSAFE_PATH",
    "outside",
    (bytes) => editCell(bytes, "photos", "originalFile", "../doneslip.db"),
  ],
  [
    "BACKUP_MEDIA_MISSING",
    "photos are gone",
    (bytes) => editFiles(bytes, (files) => delete files[Object.keys(files)[0]]),
  ],
  ["BACKUP_CORRUPT", "damaged", (bytes) => editCell(bytes, "jobs", "clientId", "unknown")],
  ["BACKUP_CORRUPT", "damaged", (bytes) => editCell(bytes, "businessProfile", "currency", "XXX")],
  ["BACKUP_CORRUPT", "damaged", (bytes) => editData(bytes, (data) => data.pages.pop())],
  ["BACKUP_CORRUPT", "damaged", (bytes) => editCell(bytes, "payments", "paidDate", "01/07/2027")],
  [
    "BACKUP_CORRUPT",
    "damaged",
    (bytes) => editData(bytes, ({ pages }) => (pages[0].columns[0] = "id.")),
  ],
  [
    "BACKUP_CORRUPT",
    "damaged",
    (bytes) =>
      editFiles(bytes, (files) => {
        files["data.json"] = Buffer.from(
          `${files["data.json"]}`.replace(/[^ -ÿ\n]/g, "?"),
          "latin1",
        );
      }),
  ],
  [
    "ZIP_UNSUPPORTED",
    "compression",
    (bytes) => {
      const archive = Buffer.from(bytes);
      const headerOffset = archive.lastIndexOf("data.json") - CENTRAL_HEADER_SIZE;
      writeField(archive.subarray(headerOffset), CENTRAL_FIELDS.method, DEFLATE64_METHOD);
      return archive;
    },
  ],
  [
    "BACKUP_CORRUPT",
    "damaged",
    (bytes) => editData(bytes, (data) => (data.rowCounts.entitlement = 0)),
  ],
])(
  "rejection %#, %s, names its cause and changes nothing",
  async (code, expectedCause, transformBytes) => {
    const services = await createBusinessServices();
    const bytes = await transformBytes(await createBackupBytes(services));
    await createTestJob(services);
    const expectedData = await readBusinessData(services);

    await expect(restoreBytes(services, bytes)).rejects.toMatchObject({
      code,
      userMessage: expect.stringContaining(expectedCause),
    });
    expect(await readBusinessData(services)).toEqual(expectedData);
    expect(listDatabaseFiles(services)).toEqual(["doneslip.db"]);
    const { listDirectory, documentDirectoryUri } = services.fileStore;
    expect(
      (await listDirectory(documentDirectoryUri)).filter((name) => name !== "database-registry"),
    ).toEqual(["media"]);
  },
);

test("a full disk during a restore is not reported as a damaged backup", async () => {
  const source = await createTestServices();
  for (let index = 0; index < 20; index++)
    await createTestClient(source, { notes: "x".repeat(10_000) });
  const target = await createTestServices();
  const expectedData = await readBusinessData(target);
  const pageCount = await target.database.getValue("PRAGMA page_count");
  const { openConnection } = target.sqlite;
  target.sqlite.openConnection = async (databaseName) => {
    const connection = await openConnection(databaseName);
    await connection.executeScript(`PRAGMA max_page_count = ${pageCount}`);
    return connection;
  };

  await expect(restoreBytes(target, await createBackupBytes(source))).rejects.toMatchObject({
    code: "SQLITE_FULL",
  });
  expect(await readBusinessData(target)).toEqual(expectedData);
});

test("none of 1,000 corruptions restores changed data", async () => {
  const services = await createBusinessServices();
  const storedBytes = await createBackupBytes(services);
  const archives = [storedBytes, await editFiles(storedBytes, () => {})];
  const expectedData = await readBusinessData(services);
  const corruptionArbitrary = fc.record({
    archive: fc.constantFrom(...archives),
    position: fc.nat(),
    isInDirectory: fc.boolean(),
    kind: fc.constantFrom("overwrite", "overwrite", "overwrite", "insert", "remove", "truncate"),
    values: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0, 255)), {
      minLength: 1,
      maxLength: 4,
    }),
  });

  const userMessages = [];
  for (const { archive, position, isInDirectory, kind, values } of fc.sample(
    fc.noBias(corruptionArbitrary),
    1000,
  )) {
    const bytes = [...archive];
    const index = bytes.length - 1 - (position % (isInDirectory ? 1200 : bytes.length));
    const removedCount = { insert: 0, truncate: Infinity }[kind] ?? values.length;
    bytes.splice(index, removedCount, ...(["overwrite", "insert"].includes(kind) ? values : []));

    await restoreBytes(services, Uint8Array.from(bytes)).catch((error) =>
      userMessages.push(error.userMessage ?? error.stack),
    );
    expect(await readBusinessData(services)).toEqual(expectedData);
  }
  expect(userMessages.length).toBeGreaterThan(800);
  expect(userMessages.filter((message) => !message.endsWith("Nothing was changed."))).toEqual([]);
});

test("restore keeps the plan, the higher usage and numbers, and turns calendar sync off", async () => {
  const services = await createBusinessServices();
  await calendarSyncApi.enableSync(services);
  await calendarSyncApi.syncCalendar(services);
  const { calendarId } = await profileApi.getProfile(services);
  const bytes = await createBackupBytes(services);
  await createIssuedTestInvoice(services);
  await createTestJob(services);
  const expectedStatus = await planApi.getPlanStatus(services);

  await restoreBytes(services, bytes);

  expect(await planApi.getPlanStatus(services)).toEqual(expectedStatus);
  expect(await profileApi.getProfile(services)).toMatchObject({
    nextInvoiceNo: 3,
    isCalendarSyncEnabled: false,
    calendarId: null,
  });
  expect((await readAllTables(services)).calendarEvents).toEqual([]);
  expect((await services.calendar.listCalendars()).map(({ id }) => id)).not.toContain(calendarId);
});

test("deleting all data keeps the plan and its usage, and restore rebuilds the reminders", async () => {
  const services = await createBusinessServices();
  services.permissions.setStatus("notifications", "granted");
  const expectedStatus = await planApi.getPlanStatus(services);
  await restoreBytes(services, await createBackupBytes(services));
  expect(await services.notifications.listScheduledNotifications()).toHaveLength(4);

  await backupApi.deleteAllData(services);

  const { usageCounters, media, ...tables } = await readBusinessData(services);
  expect(Object.values(tables).flat()).toEqual([]);
  expect(media).toEqual({});
  expect(await planApi.getPlanStatus(services)).toEqual(expectedStatus);
  expect(await services.notifications.listScheduledNotifications()).toEqual([]);
});

test.each([
  ["missing", ({ deleteFile }, uri) => deleteFile(uri)],
  ["empty", ({ writeBytes }, uri) => writeBytes(uri, new Uint8Array())],
  [
    "damaged",
    async ({ readBytes, writeBytes }, uri) => writeBytes(uri, (await readBytes(uri)).reverse()),
  ],
])(
  "a photo that is %s is named at backup and at restore, and blocks neither",
  async (label, damageFile) => {
    const source = await createBusinessServices();
    const fileName = await source.database.getValue(
      "SELECT originalFile FROM photos WHERE role = 'after'",
    );
    const expectedData = await readBusinessData(source);
    delete expectedData.media[fileName];
    await damageFile(source.fileStore, source.mediaStore.getUri(fileName));
    const expectedResult = {
      missingFileCount: 1,
      missingFileLabels: [expect.stringMatching(/^After photo, Driveway wash, .*January 7, 2027$/)],
    };

    const backup = await backupApi.createBackup(source);
    const bytes = await source.fileStore.readBytes(backup.uri);
    const target = await createEmptyServices();

    expect(backup).toMatchObject(expectedResult);
    expect(await restoreBytes(target, bytes)).toEqual(expectedResult);
    expect(JSON.parse((await readZipFile(bytes))["data.json"]).missingMedia).toEqual([fileName]);
    expect(await readBusinessData(target)).toEqual(expectedData);
  },
);

test("an unreadable media file is reported like a missing one", async () => {
  const source = await createBusinessServices();
  jest.spyOn(source.fileStore, "readBytes").mockRejectedValueOnce(new Error("EIO"));

  const { uri, missingFileCount } = await backupApi.createBackup(source);
  const target = await createEmptyServices();
  await restoreBytes(target, await source.fileStore.readBytes(uri));

  expect(missingFileCount).toBe(1);
  expect(await listMediaFiles(target)).toHaveLength((await listMediaFiles(source)).length - 1);
});

test("backup and restore say how much space they need, and stop on Cancel", async () => {
  const services = await createBusinessServices();
  const bytes = await createBackupBytes(services);
  await createTestJob(services);
  const expectedData = await readBusinessData(services);
  const operations = [
    (progress) => backupApi.createBackup(services, progress),
    (progress) => restoreBytes(services, bytes, progress),
  ];

  for (const runOperation of operations) {
    const controller = new AbortController();
    const progress = {
      signal: controller.signal,
      onProgress: (fraction) => fraction > 0.9 && controller.abort(),
    };
    await expect(runOperation(progress)).rejects.toMatchObject({ code: "ABORTED" });
  }
  services.fileStore.getFreeBytes = async () => 1_000_000;
  for (const runOperation of operations) {
    await expect(runOperation()).rejects.toMatchObject({
      userMessage: expect.stringMatching(/needs 2\d MB/),
    });
  }
  expect(await readBusinessData(services)).toEqual(expectedData);
});

test("a backup is due once a change has been unsaved for 7 days", async () => {
  const services = await createTestServices();
  const getIsDueAfter = async (dayCount) => {
    advanceDays(services, dayCount);
    return (await backupApi.getBackupStatus(services)).isDue;
  };

  expect(await getIsDueAfter(29)).toBe(false);
  await backupApi.markDataChanged(services);
  expect(await getIsDueAfter(6.9)).toBe(false);
  await backupApi.markDataChanged(services);
  expect(await getIsDueAfter(0.2)).toBe(true);
  await backupApi.markBackupSaved(services, services.clock.getNow());
  expect(await getIsDueAfter(90)).toBe(false);
});

test("a status that loads while a restore is finishing does not ask for a backup", async () => {
  const source = await createTestServices();
  const target = await createEmptyServices();
  for (const services of [source, target]) advanceDays(services, 40);
  const { setItem } = target.keyValueStore;
  let statusPromise;
  target.keyValueStore.setItem = (key, value) => {
    statusPromise ??= backupApi.getBackupStatus(target);
    return setItem(key, value);
  };

  await restoreBytes(target, await createBackupBytes(source));
  expect((await statusPromise).isDue).toBe(false);
});
