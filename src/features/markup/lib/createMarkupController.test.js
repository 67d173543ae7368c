import fc from "fast-check";
import { ANNOTATION_COLORS, MARKUP_TOOLS } from "../constants.js";
import { computeTextLayout } from "./annotationGeometry.js";
import { annotationsSchema } from "./annotationSchema.js";
import createMarkupController from "./createMarkupController.js";

const IMAGE = { width: 1000, height: 800 };

/** "10,20 30,40" gives two points. */
const parsePoints = (text) => text.split(" ").map((point) => point.split(",").map(Number));

const ARROW = { type: "arrow", color: "red", points: parsePoints("100,100 300,300") };

const performGesture = (controller, [start, ...points]) => {
  controller.beginGesture(start);
  points.forEach((point) => controller.updateGesture(point));
  controller.endGesture();
};

const createEditor = (annotations = []) => {
  const controller = createMarkupController(IMAGE, annotations);
  return {
    ...controller,
    touchPoints: (text) => performGesture(controller, parsePoints(text)),
    getAnnotations: () => controller.store.getState().annotations,
  };
};

test.each([
  ["arrow", "100,100 150,250 300,300", "100,100 300,300"],
  ["arrow", "900,700 1200,-50", "900,700 1000,0"],
  ["circle", "100,100 400,400 300,300", "100,100 300,300"],
  [
    "circle",
    "200,100 270,130 300,200 270,270 200,300 130,270 100,200 130,130 195,102",
    "100,100 300,300",
  ],
  ["blur", "100,100 101,101 200,100 200,150", "100,100 200,100 200,150"],
  ["blur", "100,100", "100,100"],
])("the %s tool turns %s into %s", (tool, touchedPoints, expectedPoints) => {
  const editor = createEditor();
  editor.selectTool(tool);
  editor.touchPoints(touchedPoints);
  expect(editor.getAnnotations()).toMatchObject([
    { type: tool, points: parsePoints(expectedPoints) },
  ]);
});

test("a tap, or a drag back to its start, draws no arrow", () => {
  const editor = createEditor();
  editor.touchPoints("100,100 108,108");
  editor.touchPoints("100,100 300,300 102,102");
  expect(editor.getAnnotations()).toEqual([]);
});

test("each move of a drag updates only the draft", () => {
  const editor = createEditor();
  const [storeListener, draftListener] = [jest.fn(), jest.fn()];
  editor.beginGesture([0, 0]);
  editor.updateGesture([50, 50]);
  editor.store.subscribe(storeListener);
  editor.draftStore.subscribe(draftListener);
  parsePoints("100,100 200,200 300,300").forEach((point) => editor.updateGesture(point));
  expect(draftListener).toHaveBeenCalledTimes(3);
  expect(storeListener).not.toHaveBeenCalled();
});

test("a drag moves an annotation only once it is selected, and stops at the edge", () => {
  const editor = createEditor([ARROW]);
  editor.touchPoints("200,200 600,200");
  expect(editor.getAnnotations()).toHaveLength(2);
  editor.undoChange();

  editor.touchPoints("210,190");
  editor.touchPoints("200,200 250,0");
  expect(editor.getAnnotations()).toEqual([{ ...ARROW, points: parsePoints("150,0 350,200") }]);
});

test("a tap selects what is drawn on top, and passes through the inside of a circle", () => {
  const circle = { type: "circle", color: "red", points: parsePoints("0,0 400,400") };
  const blur = { type: "blur", points: parsePoints("200,200") };
  const editor = createEditor([ARROW, circle, blur]);
  editor.touchPoints("200,200");
  editor.selectColor("blue");
  expect(editor.getAnnotations()).toEqual([{ ...ARROW, color: "blue" }, circle, blur]);

  editor.deleteSelection();
  editor.touchPoints("200,200");
  editor.deleteSelection();
  expect(editor.getAnnotations()).toEqual([circle]);
});

test("text is added where the user taps, and edited in position", () => {
  const editor = createEditor();
  editor.selectTool("text");
  editor.touchPoints("500,400");
  editor.submitText("Crack");
  editor.editSelectedText();
  editor.submitText("Old crack");
  expect(editor.getAnnotations()).toEqual([
    { type: "text", color: "red", points: [[500, 400]], text: "Old crack" },
  ]);
});

test("a label stays inside an image of any shape", () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 2048 });
  fc.assert(
    fc.property(
      lengthArbitrary,
      lengthArbitrary,
      fc.lorem({ maxCount: 10 }),
      (width, height, text) => {
        const { box } = computeTextLayout({ text, points: [[width, 0]] }, { width, height });
        expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
        expect(box.x + box.width).toBeCloseTo(width);
        expect(box.height).toBeLessThanOrEqual(height);
      },
    ),
  );
});

test("any input leaves valid annotations inside the image, and Undo returns to the start", () => {
  const coordinateArbitrary = fc.integer({ min: -1, max: 11 }).map((step) => step * 100);
  const pathArbitrary = fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), {
    minLength: 1,
    maxLength: 3,
  });
  const actionArbitrary = fc.oneof(
    { weight: 5, arbitrary: fc.tuple(fc.constant("gesture"), pathArbitrary) },
    fc.tuple(fc.constant("selectTool"), fc.constantFrom(...Object.keys(MARKUP_TOOLS))),
    fc.tuple(fc.constant("selectColor"), fc.constantFrom(...Object.keys(ANNOTATION_COLORS))),
    fc.tuple(fc.constantFrom("deleteSelection", "undoChange")),
  );
  fc.assert(
    fc.property(fc.array(actionArbitrary, { minLength: 30, maxLength: 60 }), (actions) => {
      const editor = createEditor([ARROW]);
      for (const [actionName, value] of actions) {
        if (actionName === "gesture") performGesture(editor, value);
        else editor[actionName](value);
        if (editor.store.getState().editedText) editor.submitText("Stain");
      }
      const annotations = [ARROW, ...editor.getAnnotations()];
      expect(annotationsSchema.parse(annotations)).toEqual(annotations);
      const points = annotations.flatMap((annotation) => annotation.points);
      expect(
        points.filter(([x, y]) => x < 0 || y < 0 || x > IMAGE.width || y > IMAGE.height),
      ).toEqual([]);

      actions.forEach(() => editor.undoChange());
      expect(editor.getAnnotations()).toEqual([ARROW]);
    }),
  );
});

test("a drag too short for the whole photo draws in a zoomed view, and keeps that zoom", () => {
  const editor = createEditor();
  editor.touchPoints("100,100 112,100");
  expect(editor.getAnnotations()).toEqual([]);

  editor.beginGesture([100, 100], 4);
  editor.updateGesture([112, 100]);
  editor.endGesture();
  expect(annotationsSchema.parse(editor.getAnnotations())).toMatchObject([{ zoom: 4 }]);
});

test.each([
  ["draws", [600, 600]],
  ["moves the selection", [200, 200]],
])("a drag that %s changes nothing once a pinch cancels it", (description, start) => {
  const editor = createEditor([ARROW]);
  editor.touchPoints("200,200");
  editor.beginGesture(start);
  editor.updateGesture([700, 700]);
  editor.cancelGesture();
  editor.updateGesture([800, 700]);
  editor.endGesture();
  expect(editor.store.getState()).toMatchObject({ annotations: [ARROW], isMoving: false });
});

test("a tap just past a blur's edge and the next stroke both add blur", () => {
  const blur = { type: "blur", points: parsePoints("400,400 500,400") };
  const editor = createEditor([blur]);
  editor.selectTool("blur");
  editor.touchPoints("542,400");
  editor.touchPoints("540,400 700,400");
  expect(editor.getAnnotations()).toMatchObject([blur, { type: "blur" }, { type: "blur" }]);
});

test("a label at the edge follows a drag from its first pixel", () => {
  const editor = createEditor([
    { type: "text", color: "red", text: "Cracked tile here", points: [[0, 0]] },
  ]);
  editor.selectTool("text");
  editor.touchPoints("50,30 110,55");
  const { box } = computeTextLayout(editor.getAnnotations()[0], IMAGE);
  expect([box.x, box.y].map(Math.round)).toEqual([60, 25]);
});
