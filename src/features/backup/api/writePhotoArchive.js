import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { toLocalDate } from "../../../helpers/dates.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { buildFileName } from "../../../helpers/text.js";
import writeZipArchive from "../../../helpers/zip/writeZipArchive.js";
import { createSharedArchiveUri } from "./archiveFiles.js";
import {
  addMediaEntries,
  addMissingChecksums,
  describeMissingFiles,
  sumEntryBytes,
} from "./mediaFiles.js";
import { runOperation } from "./operationQueue.js";

/**
 * Writes a ZIP of `entries`, `[{ fileName, entryName }]`, for the share sheet. Resolves to
 * `{ uri, archiveName, missingFileNames, missingFileCount, missingFileLabels }`.
 */
const writePhotoArchive = (services, stem, entries, progress) =>
  runOperation(async () => {
    const { database, clock } = services;
    const archiveName = buildFileName(`${stem} saved ${toLocalDate(clock.getNow())}`, "zip");
    const uri = await createSharedArchiveUri(services, archiveName);
    await addMissingChecksums(services, createProgressReporter(progress, 0, 0.2));
    const files = await database.getAll(
      `SELECT value ->> 'fileName' AS fileName, value ->> 'entryName' AS entryName,
         byteCount, crc32, sha256
       FROM json_each(?) LEFT JOIN mediaFiles ON mediaFiles.fileName = value ->> 'fileName'`,
      [JSON.stringify(entries)],
    );
    await requireFreeSpace(services, sumEntryBytes(files), "This ZIP");

    const reportProgress = createProgressReporter(progress, 0.2, 1);
    const onFile = (fraction) => reportProgress(fraction, "Copying the photos");
    let missingFileNames;
    await writeZipArchive(services, uri, async (addEntry) => {
      missingFileNames = await addMediaEntries(services, files, addEntry, onFile);
    });
    return {
      uri,
      archiveName,
      missingFileNames,
      ...(await describeMissingFiles(database, missingFileNames)),
    };
  });

export default writePhotoArchive;
