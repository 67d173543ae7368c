import shareSheet from "./shareSheet.js";

const mockShareAsync = jest.fn();
jest.mock("expo-sharing/build/SharingNativeModule", () => ({
  shareAsync: (...args) => mockShareAsync(...args),
}));

test("names the file type for both platforms", async () => {
  await shareSheet.shareFile("file:///a.pdf", { mimeType: "application/pdf", title: "Invoice" });
  expect(mockShareAsync).toHaveBeenCalledWith("file:///a.pdf", {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: "Invoice",
  });
});
