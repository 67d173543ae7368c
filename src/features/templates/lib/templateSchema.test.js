import { parseInput } from "../../../helpers/validation.js";
import BUILT_IN_TEMPLATES from "./builtInTemplates.js";
import { createItemLinesSchema, templateSchema } from "./templateSchema.js";

const parseLines = (text, existingItemCount = 0) =>
  parseInput(createItemLinesSchema(existingItemCount), { text, isRequired: false }).items;

test("a pasted list loses its markers and blank lines, and keeps numbers that are text", () => {
  const items = parseLines("- [ ] Mop\r\n\r\n• Dust\n12. Lock up\n2 towels each\n1.5 oz of soap\n");

  expect(items.map((item) => item.text)).toEqual([
    "Mop",
    "Dust",
    "Lock up",
    "2 towels each",
    "1.5 oz of soap",
  ]);
});

test.each([
  ["Enter what needs doing.", " \n ", 0],
  ["The limit is 200 characters on a line.", `Mop\n${"x".repeat(201)}`, 0],
  ["The limit is 300 checklist items.", "Mop\nDust", 299],
])("rejects lines with: %s", (expectedMessage, text, existingItemCount) => {
  expect(() => parseLines(text, existingItemCount)).toThrow(expectedMessage);
});

test.each(BUILT_IN_TEMPLATES)("$name can be duplicated unchanged", ({ name, items }) => {
  expect(parseInput(templateSchema, { name, items })).toEqual({ name, items });
});
