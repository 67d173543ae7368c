import nativeModule from "expo-document-picker/build/ExpoDocumentPicker";
import documentPicker from "./documentPicker.js";

jest.mock("expo-document-picker/build/ExpoDocumentPicker", () => ({ getDocumentAsync: jest.fn() }));

const mockNativeResult = (result) =>
  nativeModule.getDocumentAsync.mockReset().mockResolvedValue(result);

test("asks for one file of any type, without a copy", async () => {
  const file = { uri: "content://downloads/document/1", name: "clients.csv", size: 9 };
  const getDocumentAsync = mockNativeResult({ canceled: false, assets: [file] });
  expect(await documentPicker.pickDocument()).toEqual(file);
  expect(getDocumentAsync.mock.calls).toMatchObject([
    [{ type: ["*/*"], copyToCacheDirectory: false, multiple: false }],
  ]);
});

test("resolves to null when the user cancels", async () => {
  mockNativeResult({ canceled: true, assets: null });
  expect(await documentPicker.pickDocument()).toBeNull();
});
