import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import jobApi from "../../jobs/api/jobApi.js";
import { hasShownContent } from "../lib/signedContent.js";
import signOffApi from "./signOffApi.js";

test("a stage has content to review only once the job or the waiver gives it some", async () => {
  const services = await createTestServices();
  const jobId = await createTestJob(services);
  const readHasContent = () =>
    Promise.all(
      ["before", "after"].map(async (stage) =>
        hasShownContent(await signOffApi.getShownProof(services, jobId, stage)),
      ),
    );

  expect(await readHasContent()).toEqual([false, false]);
  await signOffApi.updateWaiver(services, { waiverText: "Old paint can flake." });
  expect(await readHasContent()).toEqual([true, false]);
  await jobApi.updateJobNotes(services, jobId, "Gate latch replaced.");
  expect(await readHasContent()).toEqual([true, true]);
});
