import { TextInput } from "react-native";
import createStore from "../../src/helpers/createStore.js";
import crypto from "../../src/services/crypto.js";
import { createFakeExternalStorage } from "../fakes/createFakeExternalStorage.js";
import createFakeServices from "../fakes/createFakeServices.js";
import createFakeShareSheet from "../fakes/createFakeShareSheet.js";
import browserBundledAssets from "./browserBundledAssets.js";
import BrowserDateTimePicker from "./BrowserDateTimePicker.js";
import { browserFileStore } from "./browserFileStore.js";
import BrowserHtmlPreview from "./BrowserHtmlPreview.js";
import browserImageProcessor from "./browserImageProcessor.js";
import browserPdfPrinter from "./browserPdfPrinter.js";
import { browserDocumentPicker, createBrowserImagePicker } from "./browserPickers.js";
import BrowserViewfinder from "./BrowserViewfinder.js";
import browserSqlite from "./browserSqlite.js";
import downloadFile from "./downloadFile.js";

const STORAGE_KEY = "deviceState";

const createBrowserServices = () => {
  const deviceState = createStore(JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {});
  deviceState.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  const fakes = createFakeServices(deviceState);

  return {
    ...fakes,
    bundledAssets: browserBundledAssets,
    crypto,
    documentPicker: browserDocumentPicker,
    externalStorage: createFakeExternalStorage(fakes, browserFileStore),
    fileStore: browserFileStore,
    imagePicker: createBrowserImagePicker(fakes),
    imageProcessor: browserImageProcessor,
    pdfPrinter: browserPdfPrinter,
    shareSheet: createFakeShareSheet(browserFileStore, downloadFile),
    sqlite: browserSqlite,
    DateTimePicker: BrowserDateTimePicker,
    HtmlPreview: BrowserHtmlPreview,
    SheetTextInput: TextInput,
    Viewfinder: BrowserViewfinder,
  };
};

export default createBrowserServices;
