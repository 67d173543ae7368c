import {
  createAmountSchema,
  createDecimalSchema,
  dateSchema,
  parseInput,
  percentageSchema,
} from "./validation.js";

const quantitySchema = createDecimalSchema({ maxValue: 1_000_000, maxDecimals: 3 });

test.each([
  ["8.25", 8.25],
  ["8,25 %", 8.25],
  ["9,975", 9.975],
  ["9.975%", 9.975],
  ["", 0],
  [7.25, 7.25],
])("percentageSchema parses %j as %d", (input, expectedValue) => {
  expect(parseInput(percentageSchema, input)).toBe(expectedValue);
});

test.each([
  ["101", percentageSchema, "The limit is 100."],
  ["8.12345", percentageSchema, "at most 4 decimal places"],
  ["1,200", quantitySchema, "Is that 1200 or 1.2?"],
  ["1.2345", quantitySchema, "at most 3 decimal places"],
  [" ", createAmountSchema(), "Enter an amount."],
  [0, createAmountSchema({ isZeroAllowed: false }), "above zero"],
  ["2027-02-30", dateSchema, "Pick a date."],
])("rejects %j with its cause", (input, schema, expectedMessage) => {
  expect(() => parseInput(schema, input)).toThrow(expectedMessage);
});
