import { ImageManipulator } from "expo-image-manipulator";
import imageProcessor from "./imageProcessor.js";

const ENCODING = { maxLongSide: 2048, format: "jpeg", quality: 0.8 };

const mockNativeContext = (sourceSize, saveError) => {
  const release = jest.fn();
  let size = sourceSize;
  const saveAsync = async () =>
    saveError ? Promise.reject(saveError) : { uri: "file:///out.jpg", ...size };
  ImageManipulator.manipulate = () => ({
    release,
    resize: (nextSize) => (size = nextSize),
    renderAsync: async () => ({ ...size, release, saveAsync }),
  });
  return release;
};

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])("encodes %j at %j", async (sourceSize, expectedSize) => {
  mockNativeContext(sourceSize);
  expect(await imageProcessor.encodeImage("file:///in.heic", ENCODING)).toMatchObject(expectedSize);
});

test("releases the context and both bitmaps when saving fails", async () => {
  const release = mockNativeContext({ width: 4032, height: 3024 }, new Error("ENOSPC"));
  await expect(imageProcessor.encodeImage("file:///in.jpg", ENCODING)).rejects.toThrow("ENOSPC");
  expect(release).toHaveBeenCalledTimes(3);
});

test("shrinks by at most half in each step", async () => {
  mockNativeContext({ width: 2048, height: 1536 });
  const context = ImageManipulator.manipulate();
  const resize = jest.spyOn(context, "resize");
  ImageManipulator.manipulate = () => context;
  await imageProcessor.encodeImage("file:///in.jpg", { ...ENCODING, maxLongSide: 400 });
  expect(resize.mock.calls.map(([{ width }]) => width)).toEqual([1024, 512, 400]);
});
