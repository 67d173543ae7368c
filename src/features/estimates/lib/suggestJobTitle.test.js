import { buildLine } from "../../../../dev/testing/invoiceFixtures.js";
import suggestJobTitle from "./suggestJobTitle.js";

test.each([
  [{ "Replace faucet\nKitchen": 100, Cartridge: 180 }, "Replace faucet"],
  [{ "Labor to hang a door": 100, Door: 180 }, "Labor to hang a door"],
  [{ "Pool service": 100 }, "Pool service"],
  [{ "Trip charge": 40, Screws: 5, "Fence repair": 300 }, "Fence repair"],
  [{ Labor: 300, Screws: 5 }, ""],
  [{ "LABOUR (3 hrs)": 100, "Parts and materials": 200 }, ""],
])("lines priced %j give the title %j", (pricesByDescription, expectedTitle) => {
  const lines = Object.entries(pricesByDescription).map(([description, unitPriceCents]) =>
    buildLine(unitPriceCents, { description }),
  );
  expect(suggestJobTitle(lines)).toBe(expectedTitle);
});
