import fc from "fast-check";
import { toInstant } from "../../../helpers/dates.js";
import { layoutDay } from "./layoutDay.js";

const DATE = "2027-01-07";

const buildEntry = (startHour, endHour, date = DATE) => ({
  startAt: toInstant(date, startHour * 60),
  endAt: toInstant(date, endHour * 60),
});

test("overlapping jobs share the width, and a job that follows them has all of it", () => {
  expect(
    layoutDay(
      [buildEntry(9, 12), buildEntry(10, 11), buildEntry(11, 12), buildEntry(12, 13)],
      DATE,
    ),
  ).toMatchObject([
    { startMinute: 540, columnIndex: 0, columnCount: 2 },
    { startMinute: 600, columnIndex: 1, columnCount: 2 },
    { startMinute: 660, columnIndex: 1, columnCount: 2 },
    { startMinute: 720, columnIndex: 0, columnCount: 1 },
  ]);
});

test("a job that crosses midnight is on both days, and one that ends at midnight is not", () => {
  const entries = [buildEntry(22, 26), buildEntry(23, 24)];
  expect(layoutDay(entries, DATE)).toMatchObject([{ endMinute: 1440 }, { endMinute: 1440 }]);
  expect(layoutDay(entries, "2027-01-08")).toMatchObject([{ startMinute: 0, endMinute: 120 }]);
});

test.each(["2027-03-14", "2027-11-07"])("a block matches the hour labels on %s", (date) => {
  expect(layoutDay([buildEntry(9, 11, date)], date)).toMatchObject([
    { startMinute: 540, endMinute: 660 },
  ]);
});

test("every job gets a block inside the day, and no block covers another", () => {
  const entryArbitrary = fc
    .tuple(fc.nat(95), fc.integer({ min: 1, max: 20 }))
    .map(([start, length]) => buildEntry(start / 4, (start + length) / 4));
  fc.assert(
    fc.property(fc.array(entryArbitrary), (entries) => {
      const blocks = layoutDay(entries, DATE);
      expect(blocks).toHaveLength(entries.length);
      for (const block of blocks) {
        expect(block.endMinute).toBeLessThanOrEqual(1440);
        const isConcurrent = (other) =>
          other !== block &&
          other.startMinute < block.endMinute &&
          other.endMinute > block.startMinute;
        for (const other of blocks.filter(isConcurrent)) {
          expect(other.columnCount).toBe(block.columnCount);
          expect(other.columnIndex).not.toBe(block.columnIndex);
        }
      }
    }),
  );
});
