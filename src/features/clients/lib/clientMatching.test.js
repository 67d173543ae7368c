import { createTestServices } from "../../../../dev/testing/testServices.js";
import { previewClientFile } from "../../../../dev/testing/clientImportFixtures.js";
import Papa from "papaparse";
import propertyApi from "../../properties/api/propertyApi.js";
import clientApi from "../api/clientApi.js";

const SAVED_CLIENT = {
  name: "Amy Chen",
  phone: "(415) 555-0101 / 415.555.0102",
  email: "amy@example.com",
  address: "12 North Elm Street, Apt 4, Oakland, California 94610",
  notes: "Other phone: 555-0103",
};

test.each([
  [{ name: "CHEN, AMY" }, "saved"],
  [{ phone: "+1 415 555 0102" }, "saved"],
  [{ phone: "415-555-0199 or +14155550103" }, "saved"],
  [{ phone: "555-0101" }, "saved"],
  [{ phone: "(212) 555-0101" }, null],
  [{ address: "12 N. Elm St #4, Oakland CA" }, "saved"],
  [{ address: "12 N Elm St" }, "saved"],
  [{ address: "12 N Elm St, Unit 5" }, null],
  [{ address: "4 Elm St" }, null],
  [{ address: "Oakland" }, null],
  [{ address: "9 Shore Road, Belmar" }, "saved"],
  [{ name: "Bo Li", email: "AMY@example.com" }, "similar"],
  [{ name: "Bo Li", phone: "4155550102" }, "similar"],
  [{ name: "Amelia Chen", address: "12 N Elm St" }, "similar"],
  [{ name: "Bo Li", address: "12 N Elm St" }, null],
])("the form and the import both find %j to be %s", async (overrides, expectedType) => {
  const services = await createTestServices();
  const clientId = await clientApi.createClient(services, SAVED_CLIENT);
  await propertyApi.createProperty(services, { clientId, name: "Cottage", address: "9 Shore Rd" });
  const values = { name: SAVED_CLIENT.name, ...overrides };

  const duplicate = await clientApi.findDuplicate(services, values);
  expect(duplicate && (duplicate.isSame ? "saved" : "similar")).toBe(expectedType);
  const { entries } = await previewClientFile(services, Papa.unparse([values]));
  expect(entries.map(({ match }) => match && match.type)).toEqual([expectedType]);
});
