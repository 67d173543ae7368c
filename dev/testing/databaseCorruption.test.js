import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import { DATABASE_NAME } from "../../src/database/databaseRegistry.js";
import { openStorage } from "../../src/database/openStorage.js";
import backupApi from "../../src/features/backup/api/backupApi.js";
import createNodeServices from "../node/createNodeServices.js";
import {
  createBusinessServices,
  createEmptyServices,
  getDeviceDirectory,
  listDatabaseFiles,
} from "./backupFixtures.js";
import { createTestDirectory, readBusinessData } from "./testServices.js";

const PAGE_SIZE = 4096;
const CASE_COUNT = 200;

// Most of a small database is unused space, so each corruption hits a byte that is in use.
const listCorruptFiles = (bytes) => {
  const usedOffsets = [...bytes.keys()].filter((offset) => bytes[offset] !== 0);
  const corruptionArbitrary = fc.record({
    offset: fc.nat(usedOffsets.length - 1).map((index) => usedOffsets[index]),
    bitIndex: fc.nat(7),
    kind: fc.constantFrom("bit flip", "bit flip", "bit flip", "zeroed page"),
  });
  const corruptions = fc
    .sample(fc.noBias(corruptionArbitrary), CASE_COUNT)
    .map(({ offset, bitIndex, kind }) => {
      const corruptBytes = Buffer.from(bytes);
      const pageOffset = offset - (offset % PAGE_SIZE);
      if (kind === "bit flip") corruptBytes[offset] ^= 1 << bitIndex;
      else corruptBytes.fill(0, pageOffset, pageOffset + PAGE_SIZE);
      return [`${kind} at ${offset}`, corruptBytes];
    });
  const truncations = [0, 100, PAGE_SIZE, bytes.length / 2].map((length) => [
    `truncation to ${length}`,
    bytes.subarray(0, length),
  ]);
  return [...corruptions, ...truncations];
};

const restoreUri = async (services, uri) =>
  backupApi.restoreBackup(services, await backupApi.openBackup(services, uri));

test("after any corruption, a backup that succeeds restores, and a good backup restores in place", async () => {
  const source = await createBusinessServices();
  const expectedData = await readBusinessData(source);
  const goodBackup = await backupApi.openBackup(source, (await backupApi.createBackup(source)).uri);
  await source.database.close();
  const sourceDirectory = getDeviceDirectory(source);
  const newInstallation = await createEmptyServices();
  const outcomeCounts = { backedUp: 0, rejected: 0, notOpened: 0 };
  const unexplainedErrors = [];

  for (const [label, bytes] of listCorruptFiles(
    readFileSync(path.join(sourceDirectory, DATABASE_NAME)),
  )) {
    const directory = createTestDirectory();
    cpSync(path.join(sourceDirectory, "documents"), path.join(directory, "documents"), {
      recursive: true,
    });
    writeFileSync(path.join(directory, DATABASE_NAME), bytes);
    const deviceServices = createNodeServices(directory);
    const services = await openStorage(deviceServices).catch(() => deviceServices);

    if (services.database) {
      const backup = await backupApi.createBackup(services).catch((error) => {
        if (error.code !== "DATABASE_CORRUPT") unexplainedErrors.push(`${label}: ${error.message}`);
      });
      if (backup) await restoreUri(newInstallation, backup.uri);
      outcomeCounts[backup ? "backedUp" : "rejected"]++;
    } else {
      outcomeCounts.notOpened++;
    }

    await backupApi.restoreBackup(services, goodBackup);
    const restored = await openStorage(deviceServices);
    expect({ label, ...(await readBusinessData(restored)) }).toEqual({ label, ...expectedData });
    expect(listDatabaseFiles(restored)).toContain(DATABASE_NAME);
    await restored.database.close();
  }
  expect(unexplainedErrors).toEqual([]);
  expect(Math.min(...Object.values(outcomeCounts))).toBeGreaterThan(0);
}, 300_000);
