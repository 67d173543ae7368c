import { parseInput } from "../../../helpers/validation.js";
import BUILT_IN_TEMPLATES from "./builtInTemplates.js";
import { toEditorRows } from "./headings.js";
import { createItemLinesSchema, templateFormSchema, templateSchema } from "./templateSchema.js";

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

test("a line that ends with a colon is the heading of the items under it", () => {
  expect(parseLines("Air out\nKitchen:\n- Mop\nBath :\n- Mop\nAsk about:")).toMatchObject([
    { text: "Air out", heading: null },
    { text: "Mop", heading: "Kitchen" },
    { text: "Mop", heading: "Bath" },
    { text: "Ask about:", heading: "Bath" },
  ]);
});

test("the editor gathers the items of a heading, and keeps the rest out of the last one", () => {
  const items = toEditorRows([
    { text: "Sink", heading: "Kitchen" },
    { text: "Tub", heading: "Bath" },
    { text: "Lock up" },
    { text: "Oven", heading: "kitchen" },
  ]);
  expect(parseInput(templateFormSchema, { name: "Home", items }).items).toMatchObject([
    { text: "Sink", heading: "Kitchen" },
    { text: "Oven", heading: "Kitchen" },
    { text: "Tub", heading: "Bath" },
    { text: "Lock up", heading: "Other" },
  ]);
});
