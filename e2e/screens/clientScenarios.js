import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { buildWorkbook, getClientFilePath } from "../../dev/testing/clientFileFixtures.js";
import ROUTES from "../../src/routes/routeNames.js";
import launchWithDemoData from "./launchWithDemoData.js";

const LONG_NAME = "The Wolfeschlegelsteinhausen Family Property Management Trust";

const chooseWorkbook = async (app) => {
  const text = readFileSync(getClientFilePath("irregular/own-spreadsheet.csv"), "utf8");
  const buffer = await buildWorkbook({ Clients: Papa.parse(text).data, Prices: [["Windows", 80]] });
  const file = { name: "My clients.xlsx", mimeType: "application/octet-stream", buffer };
  await app.chooseFiles(file, () => app.tap("Choose file"));
  await app.getButton("Keep all").waitFor();
};

const clients = {
  arrange: async (app) => {
    const ids = await launchWithDemoData(app);
    const longNameId = await app.callApi("clientApi.createClient", { name: LONG_NAME });
    await app.callApi("clientApi.setClientArchived", longNameId, true);
    return { ...ids, longNameId };
  },
  listStates: ({ secondClientId: clientId, longNameId, paidInvoiceId }) => ({
    list: [ROUTES.CLIENTS, {}, "Sort", (app) => app.tap(/^Balance/, "radio")],
    "sort-sheet": [ROUTES.CLIENTS, {}, "Sort"],
    due: [ROUTES.CLIENTS, { filter: "due" }],
    "later-sheet": [
      ROUTES.CLIENTS,
      { filter: "due" },
      (app) =>
        app
          .getButton(/^Later/)
          .first()
          .click(),
    ],
    detail: [ROUTES.CLIENT_DETAIL, { clientId }],
    archived: [ROUTES.CLIENT_DETAIL, { clientId: longNameId }],
    "rebook-sheet": [ROUTES.CLIENT_DETAIL, { clientId }, /^Remind me/],
    "merge-sheet": [
      ROUTES.CLIENT_DETAIL,
      { clientId },
      "More actions",
      /^Merge/,
      (app) => app.fill("Search clients", "ma"),
    ],
    "merge-dialog": [
      ROUTES.CLIENT_DETAIL,
      { clientId: longNameId },
      "More actions",
      /^Merge/,
      (app) => app.tap("Elm Street Cafe", "radio"),
    ],
    review: [ROUTES.INVOICE_DETAIL, { invoiceId: paidInvoiceId }],
    workbook: [ROUTES.CLIENT_IMPORT, {}, chooseWorkbook],
    "duplicate-dialog": [
      ROUTES.CLIENT_FORM,
      {},
      (app) => app.fill("Name", "Elm Street Cafe"),
      "Save client",
    ],
  }),
};

export default { clients };
