import { RETURN_PURPOSE } from "../constants.js";
import {
  applyDateChange,
  applyJobChange,
  applySuggestion,
  buildJobTripValues,
  buildTripSuggestions,
} from "./tripDefaults.js";

const JOB = {
  id: "a",
  title: "Wash",
  clientName: "Ann",
  address: "Apt 1204\nSan Antonio",
  status: "completed",
  startAt: 0,
};
const jobValues = buildJobTripValues(JOB);
const otherJobValues = buildJobTripValues({
  id: "b",
  title: "Deck",
  clientName: "Bo",
  address: "9 Oak St",
});
const trip = { origin: "Shop", ...jobValues };

test("a two-line address is joined with a comma", () => {
  expect(jobValues.destination).toBe("Apt 1204, San Antonio");
});

test.each([
  [RETURN_PURPOSE, { origin: jobValues.destination, destination: "Shop" }],
  ["Pick up supplies", { origin: "Shop", destination: null }],
])("the purpose %s keeps the trip's job", (purpose, endpoints) => {
  const suggestions = buildTripSuggestions([JOB], "Shop");
  const suggestion = suggestions.find(({ label }) => label === purpose);
  expect({ ...trip, ...applySuggestion(trip, suggestion, { suggestions, jobValues }) }).toEqual({
    jobId: "a",
    purpose,
    ...endpoints,
  });
});

test.each([
  ["implied text", {}, { purpose: "Deck for Bo", destination: "9 Oak St" }],
  ["typed text", { purpose: "Dump run", destination: "Landfill" }, {}],
  [
    "the drive back",
    { purpose: RETURN_PURPOSE, origin: jobValues.destination, destination: "Shop" },
    { origin: "9 Oak St" },
  ],
])("a change of job, with %s", (_, overrides, expectedChanges) => {
  expect(applyJobChange({ ...trip, ...overrides }, otherJobValues, jobValues)).toEqual(
    expectedChanges,
  );
});

test("a change of date replaces default endpoints, and not typed ones", () => {
  const previousDefaults = { origin: jobValues.destination, destination: null };
  expect(applyDateChange({ ...previousDefaults, destination: "" }, trip, previousDefaults)).toEqual(
    {
      origin: "Shop",
      destination: jobValues.destination,
    },
  );
  expect(
    applyDateChange({ origin: "Depot", destination: "Landfill" }, trip, previousDefaults),
  ).toEqual({});
});
