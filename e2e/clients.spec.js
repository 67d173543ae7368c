import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { createAppEstimate } from "../dev/testing/estimateFixtures.js";
import { createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { buildBookingInput } from "../dev/testing/recurrenceFixtures.js";
import { expect, test } from "./support/test.js";

const CLIENT_CARD_NAME = new RegExp(TEST_CLIENT.name);

let clientId;
test.beforeEach(async ({ app }) => {
  await app.launch();
  clientId = await createAppClient(app);
});

const openClientList = async (app) => {
  await app.openTab("More");
  await app.tap("Clients");
};

const requestClientDeletion = async (app) => {
  await openClientList(app);
  await app.tap(CLIENT_CARD_NAME);
  await app.chooseMenuAction("Delete client");
};

test("adds a client, edits it, contacts it and finds it again", async ({ app }) => {
  await openClientList(app);
  await app.tap("Add client");
  await app.fill("Name", "Zoë O'Neil");
  await app.fill("Phone", "(555) 010-0177");
  await app.tap("Save client");
  await app.tap("Edit client");
  await app.fill("Address", "12 Elm St #4");
  await app.tap("Save client");

  for (const name of [/^Directions/, /^Text/, /^Call/]) await app.tap(name);
  expect(await app.callService("linking.listOpenedUrls")).toEqual([
    "geo:0,0?q=12%20Elm%20St%20%234",
    "sms:5550100177",
    "tel:5550100177",
  ]);

  await app.tap("Back");
  await app.fill("Search clients", "zoe oneil");
  await expect(app.getButton(CLIENT_CARD_NAME)).toBeHidden();
  await expect(app.getButton(/Zoë O'Neil.*12 Elm St/)).toBeVisible();
});

test("the client picker creates the client that a search did not find", async ({ app }) => {
  await app.tap("Add job");
  await app.openPicker("Client");
  await app.fill("Search clients", "ana ruiz");
  await app.tap("Add client");
  await app.tap("Save client");
  await expect(app.getButton("Client: Ana Ruiz")).toBeVisible();
});

test("the picker offers an archived client, and asks before adding a duplicate", async ({
  app,
}) => {
  await app.callApi("clientApi.setClientArchived", clientId, true);
  await app.tap("Add job");
  await app.openPicker("Client");
  await app.fill("Search clients", "maple");
  await expect(app.getByRole("radio", TEST_CLIENT.name)).toContainText("Archived");
  await app.tap("Add client");
  await app.fill("Phone", "+1 555 010 0142");
  await app.tap("Save client");
  await app.tap("Use that client");
  await app.tap("Unarchive");
  await expect(app.getButton(`Client: ${TEST_CLIENT.name}`)).toBeVisible();
  expect(await app.callApi("clientApi.countClients")).toEqual({ activeCount: 1, archivedCount: 0 });
});

test("merging or deleting a client opened from its job leaves no removed record open", async ({
  app,
}) => {
  const jobId = await createAppJob(app, { clientId });
  await createAppClient(app, { name: "Marcus Bell" });
  await app.tap("Clients");
  await app.tap(CLIENT_CARD_NAME);
  await app.tap(/Driveway wash/);
  await app.tap("Maple Court Rentals");
  await app.chooseMenuAction("Merge with another client");
  await app.tap("Marcus Bell", "radio");
  await app.tap("Merge as Marcus Bell");
  await expect(app.getByRole("heading", "Marcus Bell")).toBeVisible();
  await app.tap("Back");
  const file = await app.captureSharedFile(() => app.tap("Export clients"));
  expect(file.bytes.toString()).toMatch(
    /\n1,Marcus Bell,.*Other name: Maple Court Rentals,.*\r\n$/,
  );

  await app.navigate("JobDetail", { jobId });
  await app.tap("Marcus Bell");
  await app.chooseMenuAction("Delete client");
  await app.tap("Delete");
  await expect(app.getText("No clients yet")).toBeVisible();
});

test("deleting a client names what goes with it", async ({ app }) => {
  await createAppJob(app, { clientId });
  await createAppEstimate(app, { clientId });
  await requestClientDeletion(app);
  await expect(app.getText(/also deletes their 1 job and 1 estimate/)).toBeVisible();
  await app.tap("Delete");
  await expect(app.getText("No clients yet")).toBeVisible();
});

test("a client with invoices is archived instead, and can come back", async ({ app }) => {
  await createIssuedAppInvoice(app, { clientId });
  await app.callApi("bookingApi.createBooking", buildBookingInput({ clientId }));
  await createAppJob(app, { clientId, title: "Gutter clean" });
  await requestClientDeletion(app);
  await app.tap("Archive instead");
  await expect(app.getText(/has 1 repeating job and 1 upcoming one-time job\./)).toBeVisible();
  await app.tap("Archive and stop visits");
  await expect(app.getButton(/Gutter clean.*Cancelled/)).toBeVisible();
  expect(await app.queryRows("SELECT id FROM jobs")).toHaveLength(1);

  await app.tap("Back");
  await expect(app.getText("No active clients")).toBeVisible();
  await app.tap(/^Archived/, "radio");
  await app.tap(CLIENT_CARD_NAME);
  await expect(app.getButton(/INV-0001/)).toBeVisible();
  await app.tap("Unarchive");
  await expect(app.getButton("Add job")).toBeVisible();
});

test("a long list scrolls to its last page, and its header keeps the search text", async ({
  app,
}) => {
  for (let unitNumber = 10; unitNumber < 80; unitNumber++)
    await createAppClient(app, { name: `Unit ${unitNumber}` });
  await app.navigate("Clients");
  await app.fill("Search clients", "unit");
  const scrollUntilVisible = (locator, deltaY) =>
    expect(async () => {
      await app.page.mouse.wheel(0, deltaY);
      await expect(locator).toBeInViewport({ timeout: 200 });
    }).toPass();

  await app.getButton(/Unit 10/).hover();
  await scrollUntilVisible(app.getButton(/Unit 79/), 3000);
  await scrollUntilVisible(app.getField("Search clients"), -3000);
  await expect(app.getField("Search clients")).toHaveValue("unit");
  await expect(app.getButton(/Unit 10/)).toBeInViewport();
});

test("one search finds a job by its address and an invoice by its number", async ({ app }) => {
  await createAppJob(app, { clientId, address: "9 Shore Rd" });
  await createIssuedAppInvoice(app, { clientId });
  await app.tap("Search");
  await app.fill("Search", "shore");
  await expect(app.getButton(/Driveway wash/)).toBeVisible();
  await app.fill("Search", "inv-1");
  await app.tap(/INV-0001/);
  await expect(app.getByRole("heading", "INV-0001")).toBeVisible();
});
