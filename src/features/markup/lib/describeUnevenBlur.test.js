import describeUnevenBlur from "./describeUnevenBlur.js";

const PLAIN = null;
const BLURRED = JSON.stringify([{ type: "blur" }]);
const CIRCLED = JSON.stringify([{ type: "circle" }]);

const buildPair = (beforeJson, afterJson) => ({
  before: { role: "before", annotationsJson: beforeJson },
  after: { role: "after", annotationsJson: afterJson },
});

test("pairs that are blurred alike, or incomplete, need no confirmation", () => {
  const incompletePair = { ...buildPair(BLURRED, PLAIN), after: null };
  const pairs = [buildPair(BLURRED, BLURRED), buildPair(CIRCLED, PLAIN), incompletePair];
  expect(describeUnevenBlur(pairs)).toBeNull();
});

test.each([
  [[buildPair(BLURRED, CIRCLED)], "The After photo isn't blurred"],
  [
    [buildPair(PLAIN, PLAIN), buildPair(PLAIN, BLURRED)],
    "The Before photo of pair 2 isn't blurred",
  ],
])("names the one photo without a blur (%#)", (pairs, expectedTitle) => {
  expect(describeUnevenBlur(pairs).title).toBe(expectedTitle);
});

test("lists several photos", () => {
  expect(describeUnevenBlur([buildPair(BLURRED, PLAIN), buildPair(PLAIN, BLURRED)])).toEqual({
    title: "2 photos aren't blurred",
    message: "What you blurred may still show in:\nAfter photo of pair 1\nBefore photo of pair 2",
  });
});
