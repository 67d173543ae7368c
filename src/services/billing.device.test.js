import nativeModules from "../../dev/testing/device/nativeModules.js";
import billing from "./billing.js";

afterEach(() => jest.restoreAllMocks());

test("passes the plan to StoreBilling and returns its entitlement", async () => {
  const expectedEntitlement = { plan: "lifetime", active: true, expiresAt: null, inTrial: false };
  expect(await billing.purchase("lifetime")).toEqual(expectedEntitlement);
  expect(await billing.getEntitlement()).toEqual(expectedEntitlement);
  expect(await billing.restore()).toEqual(expectedEntitlement);
});

test.each(Object.keys(billing))(
  "%s rejects in a build without StoreBilling",
  async (methodName) => {
    jest.replaceProperty(nativeModules, "StoreBilling", null);
    await expect(billing[methodName]()).rejects.toMatchObject({ code: "ERR_STORE_UNAVAILABLE" });
  },
);
