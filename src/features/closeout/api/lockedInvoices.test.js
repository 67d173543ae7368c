import {
  createHourlyTestJob,
  readTestPlan,
  saveTestCloseout,
} from "../../../../dev/testing/closeoutFixtures.js";
import { buildPaymentInput } from "../../../../dev/testing/invoiceFixtures.js";
import { TEST_DATE } from "../../../../dev/testing/testData.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import paymentApi from "../../invoices/api/paymentApi.js";

test("a payment locks the bill, also after it is returned", async () => {
  const services = await createTestServices();
  const jobId = await createHourlyTestJob(services);
  const [invoiceId] = await saveTestCloseout(services, jobId);
  const readIsLocked = async () => (await readTestPlan(services, jobId)).isLocked;
  expect(await readIsLocked()).toBe(false);

  const paymentId = await paymentApi.recordPayment(services, invoiceId, buildPaymentInput(5_000));
  expect(await readIsLocked()).toBe(true);

  await paymentApi.markReturned(services, paymentId, { returnedDate: TEST_DATE });
  expect(await readIsLocked()).toBe(true);
});
