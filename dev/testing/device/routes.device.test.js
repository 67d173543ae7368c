import {
  fillField,
  getRouteName,
  getServices,
  launchApp,
  openRoute,
  tapControl,
} from "./appDriver.js";
import { screen } from "@testing-library/react-native";
import backupApi from "../../../src/features/backup/api/backupApi.js";
import ROUTES from "../../../src/routes/routeNames.js";
import { readBusinessData } from "../testServices.js";
import nativeModules from "./nativeModules.js";
import { createRouteRecords, ROUTE_CASES } from "./routeCases.js";

test("every route has a case", () => {
  const testedRouteNames = [ROUTES.ONBOARDING, ROUTES.TABS, ...Object.keys(ROUTE_CASES)];
  expect(testedRouteNames.sort()).toEqual(Object.values(ROUTES).sort());
});

test("the first launch goes through onboarding to empty tabs", async () => {
  await launchApp();
  await fillField("Business name", "Bright Line");
  await tapControl("Get started");
  expect(screen.getByText("No jobs today")).toBeOnTheScreen();

  for (const tabName of [ROUTES.SCHEDULE, ROUTES.MONEY, ROUTES.INSIGHTS, ROUTES.MORE]) {
    await tapControl(tabName, "tab");
    expect(getRouteName()).toBe(tabName);
  }
});

describe("with records", () => {
  let services;
  let ids;

  beforeAll(async () => {
    services = await getServices();
    await backupApi.deleteAllData(services);
    ids = await createRouteRecords(services);
  });
  beforeEach(() => launchApp());

  test.each(Object.entries(ROUTE_CASES))("opens %s", async (routeName, routeCase) => {
    await openRoute(routeName, routeCase.getParams(ids));
    expect(getRouteName()).toBe(routeName);
    expect(screen.getAllByText(routeCase.expectedText)[0]).toBeOnTheScreen();
    expect(screen.queryByText("This didn't load")).toBeNull();
  });

  test.each([
    ["invoices", /INV-0001/],
    ["estimates", /EST-0001/],
    ["expenses", /Supplies/],
    ["trips", /12\.3/],
  ])("opens the %s segment of Money", async (segment, expectedText) => {
    await openRoute(ROUTES.MONEY, { segment });
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  test.each([
    [ROUTES.DOCUMENT_PREVIEW, ["Share PDF", "Share anyway"], "application/pdf"],
    [ROUTES.TAX_EXPORT, [/Export 20/], "application/zip"],
  ])("%s passes a file to the share sheet", async (routeName, controlNames, expectedMimeType) => {
    await openRoute(routeName, ROUTE_CASES[routeName].getParams(ids));
    for (const controlName of controlNames) await tapControl(controlName);
    const [uri, { mimeType }] = nativeModules.ExpoSharing.shareAsync.mock.lastCall;
    expect(mimeType).toBe(expectedMimeType);
    expect(await services.fileStore.getFileSize(uri)).toBeGreaterThan(0);
  });

  test("a shared backup restores every row and file on a new installation", async () => {
    const expectedData = await readBusinessData(services);
    await openRoute(ROUTES.BACKUP);
    await tapControl("Back up now");
    await tapControl("Not yet");
    const uri = `${services.fileStore.cacheDirectoryUri}picked.zip`;
    await services.fileStore.copyFile(nativeModules.ExpoSharing.shareAsync.mock.lastCall[0], uri);
    screen.unmount();
    await backupApi.deleteAllData(services);

    nativeModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });
    await launchApp();
    await tapControl("Restore from a backup");
    await tapControl("Restore");
    expect(await readBusinessData(services)).toEqual(expectedData);
  });
});
