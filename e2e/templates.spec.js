import { createAppJob } from "../dev/testing/jobFixtures.js";
import { expect, test } from "./support/test.js";

const LONG_TEXT =
  "Wipe every desk, monitor, phone and keyboard, and leave the papers where they lie";

const openTemplates = async (app) => {
  await app.openTab("More");
  await app.tap(/templates/i);
};

const getItemButtons = (page) => page.getByRole("listitem").getByRole("button");

/** Presses the handle of the row named `text` and moves it to `targetY`, without releasing it. */
const dragRow = async (app, text, targetY) => {
  const row = app.page.getByRole("listitem").filter({ has: app.getButton(text) });
  await row.getByTestId("dragHandle").hover();
  await app.page.mouse.down();
  await app.page.mouse.move(40, targetY, { steps: 20 });
};

const saveTemplate = async (app) => {
  await app.tap("Save template");
  await expect(app.getText("Template saved")).toBeVisible();
  const [{ itemsJson }] = await app.queryRows("SELECT itemsJson FROM checklistTemplates");
  return JSON.parse(itemsJson);
};

test.beforeEach(({ app }) => app.launch({ isPro: true }));

test("a new template is ordered by dragging and by the item menu", async ({ app, page }) => {
  await openTemplates(app);
  await app.tap("Add template");
  await app.fill("Name", "Office");
  await app.tap("Save template");
  await expect(app.getText("Add at least one item.")).toBeVisible();
  await app.tap("Add items");
  await app.fill("What needs doing", `- Set the alarm\n- ${LONG_TEXT}\n- Vacuum\n- Empty bins`);
  await app.tap("Add");
  await app.tap("Must do: Set the alarm", "checkbox");

  const targetBox = await app.getButton("Vacuum").boundingBox();
  await dragRow(app, "Set the alarm", targetBox.y + targetBox.height / 2);
  await page.mouse.up();
  await expect(getItemButtons(page)).toHaveText([
    LONG_TEXT,
    "Vacuum",
    "Set the alarm",
    "Empty bins",
  ]);
  await app.tap("Empty bins");
  await app.tap("Move up");

  expect(await saveTemplate(app)).toEqual(
    [
      { text: LONG_TEXT, isRequired: false },
      { text: "Vacuum", isRequired: false },
      { text: "Empty bins", isRequired: false },
      { text: "Set the alarm", isRequired: true },
    ].map((item) => ({ ...item, heading: null })),
  );
});

test("holding a dragged item at the bottom edge scrolls a long template", async ({ app, page }) => {
  const items = Array.from({ length: 40 }, (_, index) => ({ text: `Room ${index + 1}` }));
  await app.callApi("templateApi.createTemplate", { name: "Motel", items });
  await openTemplates(app);
  await app.tap(/^Motel/);
  await app.tap("Edit template");

  await dragRow(app, "Room 1", (await app.getButton("Save template").boundingBox()).y);
  await expect(app.getButton("Add items")).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  expect(await saveTemplate(app)).toMatchObject([...items.slice(1), items[0]]);
});

test("a job's checklist becomes a template, and deleting that leaves the job", async ({ app }) => {
  const jobId = await createAppJob(app, { templateId: "pressure-washing" });
  await app.callApi("checklistApi.createItems", jobId, [{ text: "Seal the pavers" }]);
  await app.tap(/^1:30 PM/);
  await app.chooseMenuAction("Save checklist as template");
  expect((await saveTemplate(app)).at(-1).text).toBe("Seal the pavers");
  await app.tap("Back");

  await openTemplates(app);
  await app.tap(/^Driveway wash 11 items/);
  await app.tap("Delete template");
  await app.tap("Delete");

  await expect(app.getText(/^None yet/)).toBeVisible();
  expect((await app.callApi("jobApi.getJob", jobId)).checklistItems).toHaveLength(11);
});

test("a duplicate of a built-in template becomes read-only when Pro ends", async ({ app }) => {
  await openTemplates(app);
  await app.tap(/^Car detailing/);
  await app.tap("Duplicate and edit");
  await app.tap("Apply wax or sealant");
  await app.tap("Remove");
  expect(await saveTemplate(app)).toHaveLength(11);

  await app.setIsPro(false);
  await app.tap(/^Car detailing copy/);
  await expect(app.getText("Dress the tires and trim")).toBeVisible();
  await app.tap("Edit with Pro");

  await expect(app.getText("Your own checklist templates come with Pro.")).toBeVisible();
  await expect(app.getButton("Save template")).toBeHidden();
});
