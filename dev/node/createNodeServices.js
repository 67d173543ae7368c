import { createHash, randomUUID } from "node:crypto";
import createStore from "../../src/helpers/createStore.js";
import { createFakeExternalStorage } from "../fakes/createFakeExternalStorage.js";
import createFakeServices from "../fakes/createFakeServices.js";
import createFakeShareSheet from "../fakes/createFakeShareSheet.js";
import createFakePdfPrinter from "./createFakePdfPrinter.js";
import createNodeFileStore from "./createNodeFileStore.js";
import createNodeImageProcessor from "./createNodeImageProcessor.js";
import createNodeSqlite from "./createNodeSqlite.js";
import nodeBundledAssets from "./nodeBundledAssets.js";

/** Device services for tests and benchmarks: real SQLite and real files, all under `directory`. */
const createNodeServices = (directory, deviceState = createStore({})) => {
  const fileStore = createNodeFileStore(directory);
  const fakes = createFakeServices(deviceState);
  return {
    ...fakes,
    bundledAssets: nodeBundledAssets,
    crypto: {
      createId: randomUUID,
      computeDigest: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),
    },
    externalStorage: createFakeExternalStorage(fakes, fileStore),
    fileStore,
    imageProcessor: createNodeImageProcessor(fileStore),
    pdfPrinter: createFakePdfPrinter(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
    sqlite: createNodeSqlite(directory),
  };
};

export default createNodeServices;
