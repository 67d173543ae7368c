import describeUnevenBlur from "./describeUnevenBlur.js";

const NO_ANNOTATIONS = null;
const BLUR_JSON = JSON.stringify([{ type: "blur" }]);
const CIRCLE_JSON = JSON.stringify([{ type: "circle" }]);

const buildPair = (beforeJson, afterJson) => ({
  before: { role: "before", annotationsJson: beforeJson },
  after: { role: "after", annotationsJson: afterJson },
});

test("pairs that are both blurred, or incomplete, need no confirmation", () => {
  const incompletePair = { ...buildPair(BLUR_JSON, NO_ANNOTATIONS), after: null };
  const pairs = [
    buildPair(BLUR_JSON, BLUR_JSON),
    buildPair(CIRCLE_JSON, NO_ANNOTATIONS),
    incompletePair,
  ];
  expect(describeUnevenBlur(pairs)).toBeNull();
});

test.each([
  [[buildPair(BLUR_JSON, CIRCLE_JSON)], "The After photo isn't blurred"],
  [
    [buildPair(NO_ANNOTATIONS, NO_ANNOTATIONS), buildPair(NO_ANNOTATIONS, BLUR_JSON)],
    "The Before photo of pair 2 isn't blurred",
  ],
])("names the one photo without a blur (%#)", (pairs, expectedTitle) => {
  expect(describeUnevenBlur(pairs).title).toBe(expectedTitle);
});

test("lists several photos", () => {
  expect(
    describeUnevenBlur([
      buildPair(BLUR_JSON, NO_ANNOTATIONS),
      buildPair(NO_ANNOTATIONS, BLUR_JSON),
    ]),
  ).toEqual({
    title: "2 photos aren't blurred",
    message: "What you blurred may still show in:\nAfter photo of pair 1\nBefore photo of pair 2",
  });
});
