import createStrokeRecorder from "./createStrokeRecorder.js";

test("drops jitter, clamps to the bounds, and resets after each stroke", () => {
  const recorder = createStrokeRecorder();
  recorder.setBounds({ width: 300, height: 200 });
  recorder.addPoint({ x: 10, y: 10 });
  recorder.addPoint({ x: 10.5, y: 10.5 });
  recorder.addPoint({ x: -40, y: 900 });
  expect(recorder.finishStroke()).toEqual([
    { x: 10, y: 10 },
    { x: 0, y: 200 },
  ]);
  expect(recorder.getPoints()).toEqual([]);
});
