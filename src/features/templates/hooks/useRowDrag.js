import { useEffect, useMemo, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { clampNumber } from "../../../helpers/numbers.js";
import { findDropIndex, getRowOffset } from "../lib/dragOrder.js";

// Touching a handle that already lies near an edge must not scroll the list.
const MIN_SCROLL_DISTANCE = 12;

const createDragController = ({ getKeys, onMove, autoScroll, previewOffset, setDrag }) => {
  const heightsByKey = new Map();
  let session = null;

  const updatePosition = () => {
    const { rowHeights, fromIndex, startPointerY, startScrollOffset, pointerY } = session;
    const distance = pointerY - startPointerY + autoScroll.getOffset() - startScrollOffset;
    const maxOffset = getRowOffset(rowHeights, rowHeights.length) - rowHeights[fromIndex];
    previewOffset.set(clampNumber(getRowOffset(rowHeights, fromIndex) + distance, 0, maxOffset));

    const toIndex = findDropIndex(rowHeights, fromIndex, distance);
    if (toIndex === session.toIndex) return;
    session.toIndex = toIndex;
    setDrag({ rowHeights, fromIndex, toIndex });
  };

  // A resting finger emits no gesture events, but must keep the list scrolling.
  const runFrame = () => {
    const { pointerY, startPointerY } = session;
    if (Math.abs(pointerY - startPointerY) > MIN_SCROLL_DISTANCE) {
      autoScroll.scrollNearEdge(pointerY);
    }
    updatePosition();
    session.frameId = requestAnimationFrame(runFrame);
  };

  const endDrag = (isDropped) => {
    if (!session) return;
    cancelAnimationFrame(session.frameId);
    if (isDropped) {
      updatePosition();
      onMove(session.fromIndex, session.toIndex);
    }
    session = null;
    setDrag(null);
  };

  // Each method checks `key`, so a second finger on another handle is ignored.
  return {
    setRowHeight: (key, height) => heightsByKey.set(key, height),
    startDrag: (key, pointerY) => {
      if (session) return;
      const keys = getKeys();
      session = {
        key,
        // The rows after the shown pages have no height.
        rowHeights: keys.flatMap((rowKey) => heightsByKey.get(rowKey) ?? []),
        fromIndex: keys.indexOf(key),
        startScrollOffset: autoScroll.getOffset(),
        startPointerY: pointerY,
        pointerY,
      };
      runFrame();
    },
    movePointer: (key, pointerY) => {
      if (session?.key === key) session.pointerY = pointerY;
    },
    releasePointer: (key, isDropped) => {
      if (session?.key === key) endDrag(isDropped);
    },
    cancelDrag: () => endDrag(false),
  };
};

/**
 * Reorders rows of any height. `drag` is null or `{ rowHeights, fromIndex, toIndex }` and changes
 * only with the drop index; `previewOffset` follows the finger without a render.
 * `getKeys()`, `onMove(fromIndex, toIndex)` and `autoScroll` must have stable identities.
 */
const useRowDrag = ({ getKeys, onMove, autoScroll }) => {
  const [drag, setDrag] = useState(null);
  const previewOffset = useSharedValue(0);
  const dragController = useMemo(
    () => createDragController({ getKeys, onMove, autoScroll, previewOffset, setDrag }),
    [autoScroll, getKeys, onMove, previewOffset],
  );
  useEffect(() => dragController.cancelDrag, [dragController]);
  return { drag, previewOffset, dragController };
};

export default useRowDrag;
