const LOOP_POINTS = Array.from({ length: 40 }, (_, index) => ({
  x: 40 + index * 4 + 18 * Math.cos(index / 2),
  y: 80 + 32 * Math.sin(index / 2),
}));

export const TEST_SIGNATURE = {
  signerName: "Dana Whitfield",
  strokes: [
    LOOP_POINTS,
    [
      { x: 30, y: 130 },
      { x: 130, y: 122 },
      { x: 230, y: 126 },
    ],
  ],
};

/** Draws TEST_SIGNATURE on the pad through the AppDriver of an end-to-end test. */
export const drawSignature = async (app) => {
  const pad = app.getByRole("img", "Signature pad");
  await pad.scrollIntoViewIfNeeded();
  const origin = await pad.boundingBox();
  const { mouse } = app.page;
  const movePointer = ({ x, y }) => mouse.move(origin.x + x, origin.y + y);
  for (const [firstPoint, ...otherPoints] of TEST_SIGNATURE.strokes) {
    await movePointer(firstPoint);
    await mouse.down();
    for (const point of otherPoints) await movePointer(point);
    await mouse.up();
  }
};
