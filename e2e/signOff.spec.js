import { createAppJob } from "../dev/testing/jobFixtures.js";
import { drawSignature } from "../dev/testing/signatureFixtures.js";
import { addGeneratedPhoto } from "./support/photoFixtures.js";
import { expect, test } from "./support/test.js";

const signAs = async (app, signerName) => {
  await app.tap("Continue to sign");
  await app.fill("Your name", signerName);
  await drawSignature(app);
  await app.tap("Accept");
  await app.tap("Done");
  await expect(app.getText(`Signed by ${signerName}`)).toBeVisible();
};

test("a client signs before and after the work, and a later change asks for a new signature", async ({
  app,
}) => {
  await app.launch();
  const jobId = await createAppJob(app);
  await addGeneratedPhoto(app, { jobId, role: "before", caption: "Old crack" });
  await app.navigate("JobDetail", { jobId });

  await app.tap("Add your waiver");
  await app.fill("Waiver text", "Stains may remain.");
  await app.tap("Save waiver");
  await app.tap(/^Sign before work/);
  await expect(app.getText("Stains may remain.")).toBeVisible();
  await expect(app.getText("Before photo · Old crack")).toBeVisible();
  await signAs(app, "Lee Park");

  await app.tap("Complete");
  await app.tap("Later");
  await app.tap(/^Get client sign-off/);
  await signAs(app, "Dana Whitfield");
  await app.callApi("jobApi.reopenJob", jobId);
  await expect(app.getText("Signed by Dana Whitfield")).toBeHidden();
  await app.tap("Complete");
  await app.tap("Later");
  await expect(app.getText("Signed by Dana Whitfield")).toBeVisible();
  await app.fill("Notes", "Agreed to pay 200 extra");
  await expect(app.getText("The notes changed after signing.")).toBeInViewport();
  await app.tap("Sign again");
  await signAs(app, "Dana Whitfield");
  await expect(app.getText(/changed after signing/)).toBeHidden();

  await app.getButton("Remove").first().click();
  await app
    .getByRole("dialog", "Remove this signature?")
    .getByRole("button", { name: "Remove" })
    .click();
  await expect(app.getButton(/^Get client sign-off/)).toBeVisible();
});
