import pdfPrinter from "./pdfPrinter.js";

const mockPrintToFileAsync = jest.fn(async () => ({ uri: "file:///Print/1.pdf" }));
jest.mock("expo-print/build/ExponentPrint", () => ({
  printToFileAsync: (options) => mockPrintToFileAsync(options),
}));

test("prints at the paper size, without margins or the phone's text scale", async () => {
  const options = { html: "<p>Invoice</p>", width: 595, height: 842 };
  expect(await pdfPrinter.printToFile(options)).toBe("file:///Print/1.pdf");
  expect(mockPrintToFileAsync).toHaveBeenCalledWith({ ...options, textZoom: 100 });
});
