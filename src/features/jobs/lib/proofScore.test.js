import fc from "fast-check";
import { sumBy } from "../../../helpers/numbers.js";
import { computeProofScore } from "./proofScore.js";

const EMPTY_JOB = {
  checklistItems: [],
  completePairCount: 0,
  photoCount: 0,
  notes: null,
  status: "scheduled",
};

const jobArbitrary = fc.record({
  checklistItems: fc.array(fc.record({ isDone: fc.boolean() }), { maxLength: 300, size: "max" }),
  completePairCount: fc.nat(2),
  photoCount: fc.nat(6),
  notes: fc.nat(40).map((length) => "x".repeat(length)),
  status: fc.constantFrom("scheduled", "in_progress", "completed", "cancelled"),
});

const buildItems = (doneCount, length) =>
  Array.from({ length }, (_, index) => ({ isDone: index < doneCount }));

test("an empty job scores 0 and lists every part", () => {
  expect(computeProofScore(EMPTY_JOB)).toEqual({
    score: 0,
    isReady: false,
    missingParts: [
      { label: "Add a checklist", points: 40 },
      { label: "Add a before/after pair", points: 30 },
      { label: "Add 3 photos", points: 10 },
      { label: "Write a note", points: 10 },
      { label: "Complete", points: 10 },
    ],
  });
});

test.each([
  ["2 of 3 items", { checklistItems: buildItems(2, 3) }, 26, false],
  [
    "299 of 300 items and a pair",
    { checklistItems: buildItems(299, 300), completePairCount: 1 },
    69,
    false,
  ],
  ["every item and a pair", { checklistItems: buildItems(4, 4), completePairCount: 1 }, 70, true],
  ["19 characters in spaces", { notes: `  ${"x".repeat(19)}  ` }, 0, false],
  ["20 characters", { notes: "x".repeat(20) }, 10, false],
  ["10 surrogate pairs", { notes: "🧽".repeat(10) }, 0, false],
])("%s", (title, overrides, score, isReady) => {
  expect(computeProofScore({ ...EMPTY_JOB, ...overrides })).toMatchObject({ score, isReady });
});

test("the score is the sum of the earned parts, rounded down", () => {
  fc.assert(
    fc.property(jobArbitrary, (job) => {
      const doneCount = sumBy(job.checklistItems, (item) => Number(item.isDone));
      const exactScore =
        (40 * doneCount) / (job.checklistItems.length || 1) +
        30 * (job.completePairCount > 0) +
        10 * (job.photoCount >= 3) +
        10 * (job.notes.length >= 20) +
        10 * (job.status === "completed");

      expect(computeProofScore(job).score).toBe(Math.floor(exactScore));
    }),
  );
});

test("checking an item never lowers the score, and every missing part has a label", () => {
  fc.assert(
    fc.property(jobArbitrary, fc.nat(299), (job, checkedIndex) => {
      const checklistItems = job.checklistItems.map((item, index) =>
        index === checkedIndex ? { isDone: true } : item,
      );
      const { score, missingParts } = computeProofScore({ ...job, checklistItems });

      expect(score).toBeGreaterThanOrEqual(computeProofScore(job).score);
      expect(missingParts.filter((part) => !part.label)).toEqual([]);
    }),
  );
});

test("a skipped item earns no points, and offers none", () => {
  const checklistItems = [...buildItems(2, 3), { isDone: false, skipReason: "Gate locked" }];
  const { score, missingParts } = computeProofScore({ ...EMPTY_JOB, checklistItems });
  expect(score).toBe(20);
  expect(missingParts[0]).toEqual({ label: "Finish the checklist", points: 10 });
});
