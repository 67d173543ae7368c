import createStore from "../../../helpers/createStore.js";
import { clampNumber } from "../../../helpers/numbers.js";

// Closer points are touch jitter, and would only enlarge the file.
const MIN_POINT_DISTANCE = 1.5;

/** Collects the points of the stroke being drawn, outside React state. */
const createStrokeRecorder = () => {
  const store = createStore({ points: [], width: 0, height: 0 });
  const getPoints = () => store.getState().points;

  return {
    subscribe: store.subscribe,
    getPoints,
    setBounds: ({ width, height }) => store.updateState({ width, height }),

    addPoint: (position) => {
      const { points, width, height } = store.getState();
      const x = clampNumber(position.x, 0, width);
      const y = clampNumber(position.y, 0, height);
      const lastPoint = points.at(-1);
      if (lastPoint && Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_POINT_DISTANCE) return;
      store.updateState({ points: [...points, { x, y }] });
    },

    /** Returns the points of the stroke, and resets for the next. */
    finishStroke: () => {
      const points = getPoints();
      store.updateState({ points: [] });
      return points;
    },
  };
};

export default createStrokeRecorder;
