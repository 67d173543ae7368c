import { createSmallPhoto } from "../../../../dev/testing/businessFixtures.js";
import { printTestDocument } from "../../../../dev/testing/documentFixtures.js";
import { writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { TEST_SIGNATURE } from "../../../../dev/testing/signatureFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import checklistApi from "../../jobs/api/checklistApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import photoApi from "../../photos/api/photoApi.js";
import { readMonthlyUsage } from "../../plan/api/quotas.js";
import problemApi from "../../problems/api/problemApi.js";
import signOffApi from "../../signOff/api/signOffApi.js";
import documentApi from "./documentApi.js";

let services;
let jobId;

beforeEach(async () => {
  services = await createTestServices();
  jobId = await createTestJob(services);
});

const printText = async () => (await printTestDocument(services, "report", jobId)).text;

test("prints problems, the first signature, the work and the sign-off in that order", async () => {
  const problemId = await problemApi.createProblem(services, jobId, {
    kind: "damage",
    note: "<b>Crack",
  });
  await photoApi.addPhoto(services, {
    jobId,
    role: "extra",
    problemId,
    uri: await createSmallPhoto(services, 1),
  });
  await signOffApi.updateWaiver(services, { waiverText: "Stains may remain." });
  await signOffApi.signBeforeWork(services, jobId, TEST_SIGNATURE);
  await problemApi.createProblem(services, jobId, { kind: "supplies", note: "Soap" });
  const [itemId] = await checklistApi.createItems(services, jobId, [
    { text: "Side path", heading: "Yard" },
  ]);
  await checklistApi.skipItem(services, itemId, { skipReason: "gate locked" });
  await jobApi.completeJob(services, jobId);
  await signOffApi.signOffJob(services, jobId, TEST_SIGNATURE);

  const text = await printText();
  expect(text).toMatch(
    /Problems found Damage Found Jan 7, 9:00 AM &lt;b&gt;Crack .* Low supplies .* Not part of the signature before work Soap Signed before work Stains may remain. Shown to the client before signing: 1 problem and 1 photo. .* Checklist Yard Side path Couldn&#39;t do: gate locked .*Client sign-off Dana/,
  );
  expect(text).not.toContain("changed after signing");
});

test("says above the sign-off what changed, also while the job is reopened", async () => {
  await jobApi.completeJob(services, jobId);
  await signOffApi.signOffJob(services, jobId, TEST_SIGNATURE);
  await jobApi.updateJobNotes(services, jobId, "Agreed to pay 200 extra");
  expect(await printText()).toContain("Client sign-off The notes changed after signing. Dana");

  await checklistApi.createItems(services, jobId, [{ text: "Seal", isRequired: true }]);
  expect(await printText()).toContain("The checklist and notes changed after signing.");
});

test("a print that fails once is retried", async () => {
  jest.spyOn(services.pdfPrinter, "printToFile").mockRejectedValueOnce(new Error("Collected"));
  expect(await printText()).toContain("Job report");
});

test.each([
  [80, 1],
  [300, 4],
])(
  "%i detailed photos print in %i parts, which count as one PDF",
  async (photoCount, partCount) => {
    const { database, fileStore, imageProcessor, mediaStore } = services;
    const rows = Array.from({ length: photoCount }, (_, sortIndex) => {
      const fileName = `${sortIndex}.jpg`;
      return {
        id: fileName,
        jobId,
        role: "extra",
        originalFile: fileName,
        thumbnailFile: fileName,
        width: 2048,
        height: 1536,
        takenAt: 0,
        sortIndex,
      };
    });
    await database.runTransaction((transaction) => transaction.insertRows("photos", rows));
    await fileStore.createDirectory(mediaStore.getUri(""));
    for (const { id } of rows) await fileStore.writeBytes(mediaStore.getUri(id), Uint8Array.of(1));
    // The size of a JPEG of gravel, without the time that encoding it takes.
    jest
      .spyOn(imageProcessor, "encodeImage")
      .mockImplementation(async (uri, { maxLongSide, quality }) => ({
        uri: await writePickedFile(services, new Uint8Array(0.35 * quality * maxLongSide ** 2)),
      }));

    const uris = await documentApi.createPdf(services, { type: "report", id: jobId });

    const parts = await Promise.all(uris.map((uri) => fileStore.readBytes(uri)));
    expect(parts).toHaveLength(partCount);
    expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(13_000_000);
    expect(
      Buffer.concat(parts)
        .toString()
        .match(/data:image\/jpeg/g),
    ).toHaveLength(photoCount);
    expect(await readMonthlyUsage(services, database, "pdfs")).toBe(1);
  },
);
