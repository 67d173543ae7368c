import { BLUR_ANNOTATIONS, createSmallPhoto } from "../../../../dev/testing/businessFixtures.js";
import {
  copyRecordedFormat,
  restoreRecordedBackup,
} from "../../../../dev/testing/formatFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { TEST_SIGNATURE } from "../../../../dev/testing/signatureFixtures.js";
import { createTestServices, openTestStorage } from "../../../../dev/testing/testServices.js";
import createNodeServices from "../../../../dev/node/createNodeServices.js";
import { DATABASE_NAME } from "../../../database/databaseRegistry.js";
import checklistApi from "../../jobs/api/checklistApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import markupApi from "../../markup/api/markupApi.js";
import photoApi from "../../photos/api/photoApi.js";
import problemApi from "../../problems/api/problemApi.js";
import signOffApi from "./signOffApi.js";

const ARROW = {
  type: "arrow",
  color: "red",
  points: [
    [1, 1],
    [9, 9],
  ],
};

let services, jobId, uri, itemId, problemId, before;

const addPhoto = (input) => photoApi.addPhoto(services, { jobId, uri, ...input });
const saveMarkup = (annotations) =>
  markupApi.saveMarkup(services, before.id, { annotations, flattenedUri: uri });

describe("a job with both signatures", () => {
  beforeEach(async () => {
    services = await createTestServices();
    jobId = await createTestJob(services);
    uri = await createSmallPhoto(services, 1);
    [itemId] = await checklistApi.createItems(services, jobId, [{ text: "Rinse" }]);
    problemId = await problemApi.createProblem(services, jobId, { kind: "damage", note: "Crack" });
    await addPhoto({ role: "extra", problemId });
    before = await addPhoto({ role: "before" });
    await signOffApi.updateWaiver(services, { waiverText: "Stains may remain." });
    await signOffApi.signBeforeWork(services, jobId, TEST_SIGNATURE);
    await jobApi.completeJob(services, jobId);
    await signOffApi.signOffJob(services, jobId, TEST_SIGNATURE);
  });

  test.each([
    ["blur", () => saveMarkup(BLUR_ANNOTATIONS), [], []],
    [
      "a new waiver",
      () => signOffApi.updateWaiver(services, { waiverText: "No refunds." }),
      [],
      [],
    ],
    [
      "a note",
      () => jobApi.updateJobNotes(services, jobId, "Agreed to pay 200 extra"),
      [],
      ["notes"],
    ],
    ["a checked item", () => checklistApi.setItemDone(services, itemId, true), [], ["checklist"]],
    [
      "a skipped item",
      () => checklistApi.skipItem(services, itemId, { skipReason: "Rain" }),
      [],
      ["checklist"],
    ],
    ["an After", () => addPhoto({ role: "after", pairId: before.pairId }), [], ["photos"]],
    ["a new Before", () => addPhoto({ role: "before" }), [], ["photos"]],
    [
      "a new problem",
      () => problemApi.createProblem(services, jobId, { kind: "other" }),
      [],
      ["problems"],
    ],
    ["an arrow", () => saveMarkup([ARROW]), ["photos"], ["photos"]],
    [
      "a caption",
      () => photoApi.updateCaption(services, before.id, { caption: "Old" }),
      ["photos"],
      ["photos"],
    ],
    [
      "a replaced Before",
      () => photoApi.replacePhoto(services, before.id, { uri }),
      ["photos"],
      ["photos"],
    ],
    ["a swapped pair", () => photoApi.swapPair(services, before.pairId), ["photos"], ["photos"]],
    [
      "an edited problem",
      () => problemApi.updateProblem(services, problemId, { kind: "damage" }),
      ["problems"],
      ["problems"],
    ],
    [
      "a deleted problem",
      () => problemApi.deleteProblem(services, problemId),
      ["problems", "photos"],
      ["problems", "photos"],
    ],
  ])("reports the changed parts after %s", async (name, applyChange, beforeParts, afterParts) => {
    await applyChange();
    expect(await signOffApi.getSignOffs(services, jobId)).toMatchObject({
      before: { changedParts: beforeParts, waiverText: "Stains may remain." },
      after: { changedParts: afterParts },
    });
  });

  test("a new sign-off covers the change, and the completed job rejects a signature before work", async () => {
    await jobApi.updateJobNotes(services, jobId, "Agreed to pay 200 extra");
    await signOffApi.signOffJob(services, jobId, TEST_SIGNATURE);

    expect((await signOffApi.getSignOffs(services, jobId)).after.changedParts).toEqual([]);
    await expect(signOffApi.signBeforeWork(services, jobId, TEST_SIGNATURE)).rejects.toMatchObject({
      code: "INVALID_STATUS",
    });
  });
});

test("a sign-off of version 1 reports only changes after the upgrade", async () => {
  const directory = copyRecordedFormat("v1");
  const deviceServices = createNodeServices(directory);
  const connection = await deviceServices.sqlite.openConnection(DATABASE_NAME);
  const annotations = [...BLUR_ANNOTATIONS, { ...ARROW, zoom: 1.5 }];
  await connection.run("UPDATE photos SET annotationsJson = ?", [JSON.stringify(annotations)]);
  await connection.run("UPDATE jobs SET notes = ?", ['Said "fine"\n東京']);
  await connection.close();
  services = await openTestStorage(deviceServices);
  jobId = await services.database.getValue("SELECT jobId FROM jobSignOffs");
  const readChangedParts = async () =>
    (await signOffApi.getSignOffs(services, jobId)).after.changedParts;

  expect(await readChangedParts()).toEqual([]);
  await jobApi.updateJobNotes(services, jobId, "Agreed to pay 200 extra");
  expect(await readChangedParts()).toEqual(["notes"]);
});

test("a restored sign-off reports no change", async () => {
  services = await restoreRecordedBackup(copyRecordedFormat("v1"));
  jobId = await services.database.getValue("SELECT jobId FROM jobSignOffs");
  expect((await signOffApi.getSignOffs(services, jobId)).after.changedParts).toEqual([]);
});
