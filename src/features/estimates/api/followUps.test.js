import { createTestEstimate, signTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import estimateApi from "./estimateApi.js";

test("a sent estimate is listed after a week with no answer, and again a week after a follow-up", async () => {
  const services = await createTestServices();
  const listOn = (date) => {
    services.clock.setNow(toInstant(date, 60));
    return estimateApi.listUnansweredEstimates(services);
  };
  const sendEstimate = async () => {
    const estimateId = await createTestEstimate(services, { validUntilDate: "2027-02-01" });
    await estimateApi.markEstimateSent(services, estimateId);
    return estimateId;
  };
  const id = await sendEstimate();
  await createTestEstimate(services);
  await signTestEstimate(services, await sendEstimate());
  await estimateApi.declineEstimate(services, await sendEstimate());

  expect(await listOn("2027-01-13")).toEqual([]);
  const estimates = await listOn("2027-01-14");
  expect(estimates).toMatchObject([{ id }]);

  const openUrl = jest.spyOn(services.linking, "openUrl");
  await estimateApi.followUpEstimate(services, estimates[0]);
  expect(decodeURIComponent(openUrl.mock.lastCall[0])).toMatch(
    /^sms:.*estimate EST-0001 from Jan 7\. The price holds until Feb 1\./,
  );
  expect(await listOn("2027-01-20")).toEqual([]);
  expect(await listOn("2027-01-21")).toHaveLength(1);
  expect(await listOn("2027-03-09")).toEqual([]);
});
