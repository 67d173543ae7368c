import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import nativeSvgModule from "react-native-svg/lib/commonjs/fabric/NativeSvgViewModule";
import { OverlayProvider } from "../../../components/index.js";
import { ServicesContext } from "../../../services/hooks/useServices.js";
import imageProcessor from "../../../services/imageProcessor.js";
import markupApi from "../api/markupApi.js";
import flattenAndSaveMarkup from "./flattenAndSaveMarkup.js";

// react-native-svg's JavaScript is real here, so the assertions are on what its native views get.
jest.mock("react-native-svg/lib/commonjs/fabric/NativeSvgViewModule", () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));

const PHOTO = { id: "photo", width: 2048, height: 1365, originalFile: "original.jpg" };
const ANNOTATIONS = [
  { type: "text", color: "red", points: [[900, 600]], text: "Crack" },
  { type: "blur", points: [[400, 300]] },
];

// PNGs of one RGBA pixel.
const OPAQUE_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR4nGNgYGD4DwABBAEAX+XDSwAAAABJRU5ErkJggg==";
const TRANSPARENT_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=";

let nextId = 0;
const services = {
  backButton: { subscribe: () => () => {} },
  crypto: { createId: () => `id${nextId++}` },
  keepAwake: { keepScreenOn: () => () => {} },
  mediaStore: { getUri: (fileName) => `file:///media/${fileName}` },
  imageProcessor: {
    ...imageProcessor,
    readImageSize: async () => ({ width: 2048, height: 1536 }),
    encodeImage: async () => ({ uri: "file:///cache/texture.png" }),
  },
  fileStore: {
    cacheDirectoryUri: "file:///cache/",
    getFileSize: async () => 1000,
    readBytes: jest.fn(),
    createDirectory: jest.fn(),
    copyFile: jest.fn(),
    deleteFile: jest.fn(),
    writeBase64: jest.fn(),
  },
};

const setCapturedPng = (base64) =>
  services.fileStore.readBytes.mockResolvedValue(Buffer.from(base64, "base64"));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const findNativeViews = (...types) =>
  screen.UNSAFE_root.findAll(({ type }) => types.includes(type));
const loadImage = (image) => act(async () => image.props.onLoad());

const loadAllImages = async () => {
  for (const image of findNativeViews("RNSVGImage")) await loadImage(image);
  await advanceTime(100);
};

/** `outcome` resolves to the error, or to undefined after a save. */
const startSave = async () => {
  let outcome;
  await act(async () => {
    outcome = flattenAndSaveMarkup(services, PHOTO, ANNOTATIONS).catch((error) => error);
  });
  await advanceTime(100);
  return { outcome };
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  jest.spyOn(markupApi, "saveMarkup").mockResolvedValue();
  nativeSvgModule.toDataURL.mockImplementation((tag, options, callback) => callback("UE5H"));
  setCapturedPng(OPAQUE_PNG);
  render(
    <ServicesContext value={services}>
      <OverlayProvider />
    </ServicesContext>,
  );
});

afterEach(() => jest.useRealTimers());

test("paints the blur opaque over the photo, then the masked texture, then the other annotations", async () => {
  await startSave();
  const [svg] = findNativeViews("RNSVGSvgView", "RNSVGSvgViewAndroid");
  expect(svg.props).toMatchObject({ bbWidth: 683, bbHeight: 455, vbWidth: 2048, align: "none" });

  const views = findNativeViews("RNSVGImage", "RNSVGMask", "RNSVGPath", "RNSVGText");
  const [photo, mask, , cover, texture] = views.map(({ props }) => props);
  expect(views.map(({ type }) => type.replace("RNSVG", "")).join()).toBe(
    "Image,Mask,Path,Path,Image,Text",
  );
  expect(photo.src.uri).toMatch(/original\.jpg$/);
  expect(mask).toMatchObject({ maskUnits: 1, x: 0, y: 0, width: 2048, height: 1365 });
  expect(cover.stroke.payload >>> 24).toBe(255);
  expect(texture).toMatchObject({
    mask: mask.name,
    src: { uri: expect.stringMatching(/texture/) },
  });
});

test("captures only after both images load, without size options", async () => {
  const { outcome } = await startSave();
  await loadImage(findNativeViews("RNSVGImage")[0]);
  await advanceTime(1000);
  expect(nativeSvgModule.toDataURL).not.toHaveBeenCalled();

  await loadAllImages();
  expect(await outcome).toBeUndefined();
  expect(nativeSvgModule.toDataURL.mock.calls.map(([, options]) => options)).toEqual([undefined]);
  const [[flattenedUri, base64]] = services.fileStore.writeBase64.mock.calls;
  expect(base64).toBe("UE5H");
  expect(markupApi.saveMarkup.mock.calls[0][2]).toMatchObject({
    annotations: ANNOTATIONS,
    flattenedUri,
  });
});

test("each save loads new URIs, for which Android fires onLoad, and deletes them", async () => {
  const uris = [];
  for (let saveIndex = 0; saveIndex < 2; saveIndex++) {
    await startSave();
    uris.push(...findNativeViews("RNSVGImage").map(({ props }) => props.src.uri));
    await loadAllImages();
  }
  expect(new Set(uris).size).toBe(4);
  expect(services.fileStore.deleteFile.mock.calls.flat()).toEqual(expect.arrayContaining(uris));
});

const captureWith = (toDataURL) => () => {
  nativeSvgModule.toDataURL.mockImplementation(toDataURL);
  return loadAllImages();
};

const matchFailure = (causePattern) => ({
  code: "RASTERIZATION_FAILED",
  message: expect.stringMatching(causePattern),
});

test.each([
  ["an image never loads", () => {}, matchFailure(/Timeout/)],
  ["toDataURL never calls back", captureWith(() => {}), matchFailure(/Timeout/)],
  [
    "toDataURL returns no image",
    captureWith((tag, options, callback) => callback()),
    matchFailure(/no image/),
  ],
  [
    "the photo is evicted between its load and the capture",
    () => {
      setCapturedPng(TRANSPARENT_PNG);
      return loadAllImages();
    },
    matchFailure(/transparent/),
  ],
  [
    "the user cancels",
    () => act(async () => fireEvent.press(screen.getByText("Cancel"))),
    { code: "ABORTED" },
  ],
])("saves nothing when %s", async (description, causeFailure, expectedError) => {
  const { outcome } = await startSave();
  await causeFailure();
  await advanceTime(30_000);
  expect(await outcome).toMatchObject(expectedError);
  expect(markupApi.saveMarkup).not.toHaveBeenCalled();
  expect(findNativeViews("RNSVGImage")).toEqual([]);
});
