import { createAppJob } from "../dev/testing/jobFixtures.js";
import { drawSignature } from "../dev/testing/signatureFixtures.js";
import { expect, test } from "./support/test.js";

test("a client signs off a completed job, and the signature persists when it is reopened", async ({
  app,
}) => {
  await app.launch();
  const jobId = await createAppJob(app);
  await app.callApi("jobApi.completeJob", jobId);
  await app.navigate("JobDetail", { jobId });

  await app.tap(/^Get client sign-off/);
  await app.fill("Your name", "Dana Whitfield");
  await drawSignature(app);
  await app.tap("Accept");
  await app.tap("Done");
  await expect(app.getText("Signed by Dana Whitfield")).toBeVisible();

  await app.callApi("jobApi.reopenJob", jobId);
  await expect(app.getText("Signed by Dana Whitfield")).toBeHidden();
  await app.callApi("jobApi.completeJob", jobId);
  await expect(app.getText("Signed before the job was reopened.")).toBeVisible();

  await app.tap("Remove");
  await app.tap("Remove");
  await expect(app.getButton(/^Get client sign-off/)).toBeVisible();
});
