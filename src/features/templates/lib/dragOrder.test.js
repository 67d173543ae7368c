import fc from "fast-check";
import { moveItem } from "../../../helpers/arrays.js";
import { findDropIndex, getRowOffset, getRowShift } from "./dragOrder.js";

const dragArbitrary = fc
  .array(fc.integer({ min: 52, max: 240 }), { minLength: 1, maxLength: 30 })
  .chain((rowHeights) =>
    fc.record({
      rowHeights: fc.constant(rowHeights),
      fromIndex: fc.nat(rowHeights.length - 1),
      toIndex: fc.nat(rowHeights.length - 1),
    }),
  );

test.each([
  [0, 1],
  [60, 1],
  [61, 2],
  [146, 3],
  [9_999, 3],
  [-26, 0],
  [-9_999, 0],
])("a drag of %d px from index 1 drops at index %d", (distance, expectedIndex) => {
  expect(findDropIndex([50, 50, 120, 50], 1, distance)).toBe(expectedIndex);
});

test("the preview puts each row at the offset that it has after the drop", () => {
  fc.assert(
    fc.property(dragArbitrary, (drag) => {
      const { rowHeights, fromIndex, toIndex } = drag;
      const movedIndexes = moveItem([...rowHeights.keys()], fromIndex, toIndex);
      const movedHeights = moveItem(rowHeights, fromIndex, toIndex);

      expect(
        movedIndexes.map((index) => getRowOffset(rowHeights, index) + getRowShift(drag, index)),
      ).toEqual(movedHeights.map((_, index) => getRowOffset(movedHeights, index)));
      expect(findDropIndex(rowHeights, fromIndex, getRowShift(drag, fromIndex))).toBe(toIndex);
    }),
  );
});
