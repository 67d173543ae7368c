import { Directory, File } from "expo-file-system";
import { StorageAccessFramework } from "expo-file-system/legacy";
import externalStorage from "./externalStorage.js";
import fileStore from "./fileStore.js";

jest.mock("expo-file-system/legacy", () => ({
  StorageAccessFramework: { readDirectoryAsync: jest.fn() },
}));

const CARD_URI = "content://com.android.externalstorage.documents/tree/1A2B-3C4D%3ABackups";
const CLOUD_URI = "content://com.example.drive/tree/acc%3D1%3Bdoc%3D7";

afterEach(() => jest.restoreAllMocks());

test.each([
  [CARD_URI, "Backups"],
  [CLOUD_URI, null],
  ["file:///iCloud/My%20backups/", "My backups"],
])("names the picked directory %s as %s", async (uri, name) => {
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue({ uri });
  expect(await externalStorage.pickDirectory()).toEqual({ uri, name });
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "resolves to null on %s",
  async (code) => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue({ code });
    expect(await externalStorage.pickDirectory()).toBeNull();
  },
);

test("copies a file under its name, never over another, and rejects a missing directory", async () => {
  const directoryUri = `${fileStore.documentDirectoryUri}picked/`;
  const sourceUri = `${fileStore.cacheDirectoryUri}Doneslip%20records.zip`;
  await fileStore.writeBytes(sourceUri, Uint8Array.of(1));
  await expect(externalStorage.listFiles(directoryUri)).rejects.toThrow("not exist");

  await fileStore.createDirectory(directoryUri);
  await externalStorage.copyToDirectory(sourceUri, directoryUri);
  const [file] = await externalStorage.listFiles(directoryUri);
  expect(file.name).toBe("Doneslip records.zip");
  expect(await fileStore.getFileSize(file.uri)).toBe(1);
  await expect(externalStorage.copyToDirectory(sourceUri, directoryUri)).rejects.toThrow("exists");
});

test("lists an SD card asynchronously, with the names in its document ids", async () => {
  const uri = `${CARD_URI}/document/1A2B-3C4D%3ABackups%2FDoneslip%20photos.zip`;
  StorageAccessFramework.readDirectoryAsync.mockResolvedValue([uri]);
  expect(await externalStorage.listFiles(CARD_URI)).toEqual([{ uri, name: "Doneslip photos.zip" }]);
});

test("rejects a cloud directory that is no longer accessible", async () => {
  jest.spyOn(Directory.prototype, "info").mockReturnValue({ exists: false, files: null });
  jest.spyOn(Directory.prototype, "list").mockReturnValue([]);
  await expect(externalStorage.listFiles(CLOUD_URI)).rejects.toThrow("not accessible");
});

test("pairs a cloud provider's names and ids only while its order is stable", async () => {
  const files = ["8", "9"].map((id) => new File(`${CLOUD_URI}/document/${id}`));
  jest.spyOn(Directory.prototype, "info").mockReturnValue({ files: ["a.zip", "b.zip"] });
  const list = jest.spyOn(Directory.prototype, "list").mockReturnValue(files);
  expect(await externalStorage.listFiles(CLOUD_URI)).toEqual([
    { uri: files[0].uri, name: "a.zip" },
    { uri: files[1].uri, name: "b.zip" },
  ]);

  list.mockReturnValueOnce(files.toReversed());
  await expect(externalStorage.listFiles(CLOUD_URI)).rejects.toThrow("changed");
});
