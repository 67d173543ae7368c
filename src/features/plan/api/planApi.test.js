import { createTestServices } from "../../../../dev/testing/testServices.js";
import { MS_PER_DAY, toInstant } from "../../../helpers/dates.js";
import planApi from "./planApi.js";
import { consumeMonthlyQuota } from "./quotas.js";

const getIsPro = async (services) => (await planApi.getPlanStatus(services)).isPro;

const consumeQuota = (services, quota, count) =>
  services.database.runTransaction((transaction) =>
    consumeMonthlyQuota(services, transaction, quota, count),
  );

const advanceDays = async (services, dayCount) => {
  services.clock.setNow(services.clock.getNow() + dayCount * MS_PER_DAY);
  await planApi.refreshEntitlement(services);
};

test.each([
  ["jobs", 10],
  ["pdfs", 5],
])("the %s quota is %i, and resets on the 1st in local time", async (quota, limit) => {
  const services = await createTestServices();
  await consumeQuota(services, quota, limit);

  // Already February in UTC.
  services.clock.setNow(toInstant("2027-01-31", 23 * 60 + 30));
  await expect(consumeQuota(services, quota)).rejects.toMatchObject({
    code: "UPGRADE_REQUIRED",
    details: { reason: quota },
  });

  services.clock.setNow(toInstant("2027-02-01"));
  await consumeQuota(services, quota);
  expect((await planApi.getPlanStatus(services)).usage[quota]).toBe(1);
});

test("the yearly plan starts with a trial and removes the quotas", async () => {
  const services = await createTestServices();
  expect(await planApi.purchasePlan(services, "yearly")).toBe(true);
  await consumeQuota(services, "jobs", 50);
  expect(await planApi.getPlanStatus(services)).toMatchObject({
    isInTrial: true,
    usage: { jobs: 50 },
  });
});

test.each([
  ["unreachable", "STORE_FAILED"],
  ["refusing", "STORE_FAILED"],
  ["cancelling", "ABORTED"],
])("a store that is %s leaves the plan unchanged", async (mode, code) => {
  const services = await createTestServices();
  services.billing.setMode(mode);
  await expect(planApi.purchasePlan(services, "monthly")).rejects.toMatchObject({ code });
  expect(await getIsPro(services)).toBe(false);
});

test("a cached subscription lasts 14 days past its expiry while the store is unreachable", async () => {
  const services = await createTestServices();
  await planApi.purchasePlan(services, "monthly");
  services.billing.setMode("unreachable");

  await advanceDays(services, 43.9);
  expect(await getIsPro(services)).toBe(true);
  await advanceDays(services, 0.2);
  expect(await getIsPro(services)).toBe(false);
});

test("a reachable store ends a lapsed subscription at once", async () => {
  const services = await createTestServices();
  await planApi.purchasePlan(services, "monthly");
  await advanceDays(services, 31);
  expect(await getIsPro(services)).toBe(false);
});

test("a purchase that completes after Cancel still grants Pro", async () => {
  const services = await createTestServices();
  let completePurchase;
  services.billing.purchase = () => new Promise((resolve) => (completePurchase = resolve));
  const controller = new AbortController();

  const onUpgrade = jest.fn();
  const purchase = planApi.purchasePlan(services, "lifetime", {
    signal: controller.signal,
    onUpgrade,
  });
  controller.abort();
  await expect(purchase).rejects.toMatchObject({ code: "ABORTED" });

  completePurchase({ plan: "lifetime", active: true, expiresAt: null, inTrial: false });
  await new Promise(services.database.subscribeToCommits);
  expect(await getIsPro(services)).toBe(true);
  expect(onUpgrade).toHaveBeenCalledTimes(1);
});

test("a refresh that began before a purchase does not undo it", async () => {
  const services = await createTestServices();
  const freeEntitlement = await services.billing.getEntitlement();
  let resolveRefresh;
  services.billing.getEntitlement = () => new Promise((resolve) => (resolveRefresh = resolve));

  const refresh = planApi.refreshEntitlement(services);
  await planApi.purchasePlan(services, "lifetime");
  resolveRefresh(freeEntitlement);
  await refresh;
  expect(await getIsPro(services)).toBe(true);
});

test("prices and trial eligibility are the store's, and there are none without a store", async () => {
  const services = await createTestServices();
  services.billing.setStorefront("GB");
  const expectedProduct = { plan: "yearly", displayPrice: "£69.99", trialDays: 14 };
  expect((await planApi.listProducts(services))[0]).toEqual(expectedProduct);

  await planApi.purchasePlan(services, "monthly");
  expect((await planApi.listProducts(services))[0]).toEqual({ ...expectedProduct, trialDays: 0 });
  services.billing.setMode("unreachable");
  expect(await planApi.listProducts(services)).toEqual([]);
});
