import fc from "fast-check";
import { advanceRun, createRun, getStep, recordShot, rewindRun, switchRole } from "./cameraRun.js";

const PAIRS = [0, 2, 0].map((zoomLevel, index) => ({
  pairId: `pair${index}`,
  before: { zoomLevel },
  after: null,
}));

test("an After starts at the zoom of its Before", () => {
  const run = createRun("after");
  expect(getStep(advanceRun(run, getStep(run, PAIRS)), PAIRS)).toMatchObject({
    title: "After 2 of 3",
    zoomLevel: 2,
  });
});

test("any sequence of controls gives a pair one photo, which later shots replace", () => {
  const controlArbitrary = fc.constantFrom("shoot", "skip", "back", "before", "after");
  fc.assert(
    fc.property(fc.array(controlArbitrary, { minLength: 20, maxLength: 40 }), (controls) => {
      const photoIdsByPairId = {};
      let run = createRun("after");
      for (const [index, control] of controls.entries()) {
        const step = getStep(run, PAIRS);
        expect(step.pairId && step.replacedPhotoId).toBe(photoIdsByPairId[step.pairId]);
        if (control === "before" || control === "after") run = switchRole(run, control, PAIRS);
        else if (control === "back" && step.canGoBack) run = rewindRun(run, step);
        else if (control === "skip" && !step.isFinished) run = advanceRun(run, step);
        else if (control === "shoot" && !step.isFinished) {
          const photoId = step.replacedPhotoId ?? `photo${index}`;
          if (step.pairId) photoIdsByPairId[step.pairId] = photoId;
          run = recordShot(run, step, photoId);
        }
      }
    }),
  );
});
