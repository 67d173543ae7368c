import nativeModule from "expo-document-picker/build/ExpoDocumentPicker";
import getTemporaryDirectoryUri from "../helpers/getTemporaryDirectoryUri.js";
import documentPicker from "./documentPicker.js";
import fileStore from "./fileStore.js";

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

test("moves the copy that iOS makes to the temporary directory", async () => {
  const inboxUri = "file:///container/tmp/app.doneslip-Inbox/";
  const file = { uri: `${inboxUri}My%20backup.zip`, name: "My backup.zip", size: 1 };
  await fileStore.createDirectory(inboxUri);
  await fileStore.writeBytes(file.uri, Uint8Array.of(1));
  mockNativeResult({ canceled: false, assets: [file] });

  const { uri } = await documentPicker.pickDocument();
  expect(uri).toContain(getTemporaryDirectoryUri({ fileStore }));
  expect(await fileStore.getFileSize(uri)).toBe(1);
  expect(await fileStore.getFileSize(file.uri)).toBeNull();
});

test("resolves to null when the user cancels", async () => {
  mockNativeResult({ canceled: true, assets: null });
  expect(await documentPicker.pickDocument()).toBeNull();
});
