import { readFileSync } from "node:fs";
import {
  createBackupBytes,
  createBusinessServices,
  createEmptyServices,
  editCell,
  restoreBytes,
} from "../../../../dev/testing/backupFixtures.js";
import { copyRecordedFormat } from "../../../../dev/testing/formatFixtures.js";
import { readBusinessData } from "../../../../dev/testing/testServices.js";
import MIGRATIONS from "../../../database/migrations/index.js";
import JSON_SHAPES from "../lib/jsonShapes.js";
import { listBackupTables } from "./tablePages.js";

const INVALID_CELLS = [
  ["expenses", "category", "snacks"],
  ["expenses", "date", "2027-02-30"],
  ["businessProfile", "currency", "constructor"],
  ["businessProfile", "countryCode", "toString"],
  ["businessProfile", "brandColor", "red</style>"],
  ["businessProfile", "reminderDaysJson", '["3"]'],
  ["invoices", "linesJson", "{}"],
  ["invoices", "linesJson", "[null]"],
  ["invoices", "linesJson", '["{}"]'],
  ["invoices", "partiesJson", null],
  ["invoices", "partiesJson", '{"business":{},"client":{}}'],
  ["estimates", "linesJson", '[{"description":"Wash","qty":"1","unitPriceCents":5}]'],
  ["photos", "annotationsJson", '[{"type":"star","points":[]}]'],
  ["photos", "takenAt", 9e15],
  ["checklistTemplates", "itemsJson", "[{}]"],
  ["checklistItems", "isDone", 2],
];

const readVersion1Backup = () => readFileSync(`${copyRecordedFormat("v1")}/backup.zip`);

test.each([
  [
    1,
    readVersion1Backup,
    [
      ["recurrences", "startDate", "2027-0q-12"],
      ["recurrences", "lastGeneratedUntil", "2027-0q-12"],
      ["recurrences", "excludedDatesJson", '["2027-0q-12"]'],
      ["recurrences", "jobTemplateJson", "{}"],
    ],
  ],
  [
    2,
    createBackupBytes,
    [
      ["recurrenceRevisions", "effectiveDate", "2027-0q-12"],
      ["recurrenceRevisions", "changesJson", "{}"],
      [
        "recurrenceRevisions",
        "changesJson",
        '{"pattern":{"rule":"weekly","interval":0,"startDate":"2027-01-12"}}',
      ],
      ["jobSignOffs", "contentJson", "{}"],
    ],
  ],
])(
  "an invalid value in a version %i backup rejects it as damaged",
  async (version, getBytes, versionCells) => {
    const services = await createBusinessServices();
    const bytes = await getBytes(services);
    const expectedData = await readBusinessData(services);

    for (const cell of [...INVALID_CELLS, ...versionCells]) {
      const { code } = await restoreBytes(services, await editCell(bytes, ...cell)).catch(
        (error) => error,
      );
      expect({ cell, code }).toEqual({ cell, code: "BACKUP_CORRUPT" });
    }
    expect(await readBusinessData(services)).toEqual(expectedData);
  },
);

test("a version 1 backup whose migration throws is reported as damaged", async () => {
  const services = await createEmptyServices();
  const migration = jest.spyOn(MIGRATIONS, 1).mockRejectedValue(new TypeError("row is undefined"));
  await expect(
    restoreBytes(services, readVersion1Backup()).finally(() => migration.mockRestore()),
  ).rejects.toMatchObject({ code: "BACKUP_CORRUPT" });
});

test("every backed-up JSON column has a shape", async () => {
  const { database } = await createEmptyServices();
  const columns = await database.getAll(
    "SELECT value || '.' || name AS name FROM json_each(?), pragma_table_info(value) WHERE name GLOB '*Json'",
    [JSON.stringify(await listBackupTables(database))],
  );
  expect(columns.filter(({ name }) => !JSON_SHAPES[name])).toEqual([]);
});
