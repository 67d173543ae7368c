/**
 * The index that the row at `fromIndex` takes after a drag of `distance` pixels. It passes a
 * neighbor once it covers half of that neighbor's height.
 */
export const findDropIndex = (rowHeights, fromIndex, distance) => {
  const direction = Math.sign(distance);
  let remainingDistance = Math.abs(distance);
  let index = fromIndex;
  // Past either end the height is undefined, which ends the loop.
  while (remainingDistance > rowHeights[index + direction] / 2) {
    index += direction;
    remainingDistance -= rowHeights[index];
  }
  return index;
};

/** The distance from the top of the list to the top of the row at `index`. */
export const getRowOffset = (rowHeights, index) =>
  rowHeights.slice(0, index).reduce((offset, height) => offset + height, 0);

/** How far the row at `index` is displaced while `drag` previews its order. */
export const getRowShift = ({ rowHeights, fromIndex, toIndex }, index) => {
  if (index === fromIndex) {
    return toIndex > fromIndex
      ? getRowOffset(rowHeights, toIndex + 1) - getRowOffset(rowHeights, fromIndex + 1)
      : getRowOffset(rowHeights, toIndex) - getRowOffset(rowHeights, fromIndex);
  }
  if (index > fromIndex && index <= toIndex) return -rowHeights[fromIndex];
  if (index < fromIndex && index >= toIndex) return rowHeights[fromIndex];
  return 0;
};
