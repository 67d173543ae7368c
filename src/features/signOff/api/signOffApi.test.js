import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createCompletedTestJob,
  createTestJob,
  deleteTestJob,
} from "../../../../dev/testing/jobFixtures.js";
import { TEST_SIGNATURE } from "../../../../dev/testing/signatureFixtures.js";
import { createTestServices, listMediaFiles } from "../../../../dev/testing/testServices.js";
import jobApi from "../../jobs/api/jobApi.js";
import { readSignature } from "../../signatures/api/signatureFiles.js";
import signOffApi from "./signOffApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const getSignOff = async (jobId) => (await signOffApi.getSignOffs(services, jobId)).after;

const createSignedJob = async () => {
  const jobId = await createCompletedTestJob(services);
  await signOffApi.signOffJob(services, jobId, TEST_SIGNATURE);
  return jobId;
};

test("rejects a job that is not completed, and leaves no file", async () => {
  const jobId = await createTestJob(services);
  await expect(signOffApi.signOffJob(services, jobId, TEST_SIGNATURE)).rejects.toMatchObject({
    code: "INVALID_STATUS",
  });
  expect(await listMediaFiles(services)).toEqual([]);
});

test("a second sign-off replaces the first and its file", async () => {
  const jobId = await createSignedJob();
  await signOffApi.signOffJob(services, jobId, { ...TEST_SIGNATURE, signerName: " Lee Park " });
  const { signerName, signatureFile } = await getSignOff(jobId);
  expect(signerName).toBe("Lee Park");
  expect(await listMediaFiles(services)).toEqual([signatureFile]);
  expect((await readSignature(services, signatureFile)).pathData).toMatch(/^M58 80Q/);
});

test("the default signer is the client's latest signer, and never another walk-in customer", async () => {
  const clientId = await createTestClient(services, { name: "Ace Plumbing" });
  const signedJobId = await createTestJob(services, { clientId });
  const nextJobId = await createTestJob(services, { clientId });
  const listSignerNames = () =>
    Promise.all(
      [signedJobId, nextJobId].map((id) => signOffApi.getDefaultSignerName(services, id)),
    );
  expect(await listSignerNames()).toEqual(["Ace Plumbing", "Ace Plumbing"]);

  await signOffApi.signBeforeWork(services, signedJobId, { ...TEST_SIGNATURE, signerName: "Dave" });
  expect(await listSignerNames()).toEqual(["Dave", "Dave"]);

  await services.database.runTransaction((transaction) =>
    transaction.updateRow("clients", clientId, { isWalkIn: true }),
  );
  expect(await listSignerNames()).toEqual(["Dave", ""]);
});

test("reopening the job keeps its sign-off", async () => {
  const jobId = await createSignedJob();
  const expectedSignOff = await getSignOff(jobId);
  await jobApi.reopenJob(services, jobId);
  expect(await getSignOff(jobId)).toEqual(expectedSignOff);
});

test.each([
  ["the sign-off", signOffApi.deleteSignOff],
  ["the job", deleteTestJob],
])("deleting %s deletes the signature file", async (_, deleteRecord) => {
  const jobId = await createSignedJob();
  const { signatureFile } = await getSignOff(jobId);
  await deleteRecord(services, jobId);
  expect(await listMediaFiles(services)).toEqual([]);
  expect(await readSignature(services, signatureFile)).toBeNull();
});
