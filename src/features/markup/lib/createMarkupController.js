import createStore from "../../../helpers/createStore.js";
import { clampNumber, sumBy } from "../../../helpers/numbers.js";
import { MAX_STROKE_POINT_COUNT } from "../constants.js";
import {
  computeBounds,
  computeDistance,
  getMetrics,
  isBlur,
  moveAnnotation,
} from "./annotationGeometry.js";
import { findAnnotationIndex, isInSelectionBounds } from "./annotationHitTesting.js";

const NO_SELECTION = -1;
// A traced loop encloses about 79% of its bounding box, and a drag, even a bent one, under 50%.
const MIN_LOOP_AREA_RATIO = 0.6;

// Users either drag across what they circle or trace around it.
const findCircleCorners = (path) => {
  const { x, y, width, height } = computeBounds(path);
  const edges = path.map((point, index) => [path.at(index - 1), point]);
  const area = Math.abs(sumBy(edges, ([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1)) / 2;
  const isLoop = area > MIN_LOOP_AREA_RATIO * width * height;
  return isLoop
    ? [
        [x, y],
        [x + width, y + height],
      ]
    : [path[0], path.at(-1)];
};

const buildAnnotation = ({ tool, color }, { path, zoom }, image) => {
  if (tool === "blur") return { type: tool, zoom, points: path };
  if (tool !== "arrow" && tool !== "circle") return null;
  const points = tool === "circle" ? findCircleCorners(path) : [path[0], path.at(-1)];
  const isVisible = computeDistance(...points) > getMetrics(image, zoom).tapTolerance;
  return isVisible ? { type: tool, color, zoom, points } : null;
};

/**
 * The markup editor's state and rules. Points are `[x, y]` in pixels of `image`.
 *
 * `draftStore` holds the annotation under the finger and changes on every move. `store` holds the
 * rest and does not, so only the draft's own layer renders during a drag.
 */
const createMarkupController = (image, initialAnnotations) => {
  const draftStore = createStore({ annotation: null });
  const store = createStore({
    annotations: initialAnnotations,
    history: [],
    tool: "arrow",
    color: "red",
    selectedIndex: NO_SELECTION,
    isMoving: false,
    // The text annotation that the text sheet edits; a new one when nothing is selected.
    editedText: null,
  });
  let gesture = null;

  const clampPoint = ([x, y]) => [
    Math.round(clampNumber(x, 0, image.width)),
    Math.round(clampNumber(y, 0, image.height)),
  ];
  const getSelection = () => store.getState().annotations[store.getState().selectedIndex];

  const commitAnnotations = (annotations, changes) => {
    const { history, annotations: previousAnnotations } = store.getState();
    store.updateState({ annotations, history: [...history, previousAnnotations], ...changes });
  };
  const addAnnotation = (annotation, changes) =>
    commitAnnotations([...store.getState().annotations, annotation], changes);
  const replaceSelection = (replacements, changes) => {
    const { annotations, selectedIndex } = store.getState();
    commitAnnotations(
      annotations.flatMap((annotation, index) =>
        index === selectedIndex ? replacements : [annotation],
      ),
      changes,
    );
  };

  // Any other drag draws, so an arrow can start on a circle and blur strokes can overlap.
  const findDraggedIndex = (point, zoom) => {
    const { annotations, selectedIndex, tool } = store.getState();
    // The brush only paints: a blur that is dragged by accident uncovers what it hid.
    if (tool === "blur") return NO_SELECTION;
    if (getSelection() && isInSelectionBounds(getSelection(), point, image)) return selectedIndex;
    const index = findAnnotationIndex(annotations, point, image, zoom);
    return tool === "text" && index !== NO_SELECTION && !isBlur(annotations[index])
      ? index
      : NO_SELECTION;
  };

  const handleTap = ({ path: [point], zoom }) => {
    const { annotations, tool, color } = store.getState();
    const selectedIndex = findAnnotationIndex(annotations, point, image, zoom);
    if (tool === "blur") addAnnotation({ type: tool, zoom, points: [point] });
    else if (selectedIndex !== NO_SELECTION || getSelection()) store.updateState({ selectedIndex });
    else if (tool === "text") {
      store.updateState({ editedText: { type: tool, color, points: [point], text: "" } });
    }
  };

  const beginGesture = (rawPoint, zoom = 1) => {
    const point = clampPoint(rawPoint);
    gesture = { path: [point], zoom, draggedIndex: findDraggedIndex(point, zoom), isDrag: false };
  };

  const updateGesture = (rawPoint) => {
    if (!gesture) return;
    const point = clampPoint(rawPoint);
    const { path, zoom, draggedIndex } = gesture;
    const { minPointSpacing, tapTolerance } = getMetrics(image, zoom);
    const [start] = path;
    if (computeDistance(path.at(-1), point) < minPointSpacing) return;
    if (path.length === MAX_STROKE_POINT_COUNT) return;
    gesture.path = [...path, point];
    if (!gesture.isDrag) {
      if (computeDistance(start, point) <= tapTolerance) return;
      gesture.isDrag = true;
      store.updateState({ selectedIndex: draggedIndex, isMoving: draggedIndex !== NO_SELECTION });
    }
    const annotation = store.getState().isMoving
      ? moveAnnotation(getSelection(), [point[0] - start[0], point[1] - start[1]], image)
      : buildAnnotation(store.getState(), gesture, image);
    draftStore.updateState({ annotation });
  };

  const cancelGesture = () => {
    if (store.getState().isMoving) store.updateState({ isMoving: false });
    draftStore.updateState({ annotation: null });
    gesture = null;
  };

  const endGesture = () => {
    if (!gesture) return;
    const { annotation } = draftStore.getState();
    if (!gesture.isDrag) handleTap(gesture);
    else if (store.getState().isMoving) replaceSelection([annotation], { isMoving: false });
    else if (annotation) addAnnotation(annotation);
    cancelGesture();
  };

  // A second finger can press a button, which would change the annotations under the drag.
  const ignoreDuringGesture = (action) => (value) => {
    if (!gesture) action(value);
  };

  return {
    store,
    draftStore,
    beginGesture,
    updateGesture,
    endGesture,
    cancelGesture,
    selectTool: ignoreDuringGesture((tool) =>
      store.updateState({ tool, selectedIndex: NO_SELECTION }),
    ),
    selectColor: ignoreDuringGesture((color) => {
      const selection = getSelection();
      const isRecolored = selection && !isBlur(selection) && selection.color !== color;
      if (isRecolored) replaceSelection([{ ...selection, color }]);
      store.updateState({ color });
    }),
    deleteSelection: ignoreDuringGesture(() => {
      if (getSelection()) replaceSelection([], { selectedIndex: NO_SELECTION });
    }),
    undoChange: ignoreDuringGesture(() => {
      const { history } = store.getState();
      if (history.length === 0) return;
      store.updateState({
        annotations: history.at(-1),
        history: history.slice(0, -1),
        selectedIndex: NO_SELECTION,
      });
    }),
    editSelectedText: () => store.updateState({ editedText: getSelection() }),
    cancelText: () => store.updateState({ editedText: null }),
    submitText: (text) => {
      const { annotations, editedText } = store.getState();
      const annotation = { ...editedText, text };
      if (getSelection()) replaceSelection([annotation], { editedText: null });
      else addAnnotation(annotation, { editedText: null, selectedIndex: annotations.length });
    },
  };
};

export default createMarkupController;
