import nativeModule from "expo-document-picker/build/ExpoDocumentPicker";
import documentPicker from "./documentPicker.js";

jest.mock("expo-document-picker/build/ExpoDocumentPicker", () => ({ getDocumentAsync: jest.fn() }));

const mockNativeResult = (result) =>
  nativeModule.getDocumentAsync.mockReset().mockResolvedValue(result);

test("asks for one cached file of any type", async () => {
  const file = { uri: "file:///cache/1.csv", name: "clients.csv" };
  const getDocumentAsync = mockNativeResult({ canceled: false, assets: [{ ...file, size: 9 }] });
  expect(await documentPicker.pickDocument()).toEqual(file);
  expect(getDocumentAsync.mock.calls).toMatchObject([
    [{ type: ["*/*"], copyToCacheDirectory: true, multiple: false }],
  ]);
});

test("resolves to null when the user cancels", async () => {
  mockNativeResult({ canceled: true, assets: null });
  expect(await documentPicker.pickDocument()).toBeNull();
});
