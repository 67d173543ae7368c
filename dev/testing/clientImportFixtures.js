import clientImportApi from "../../src/features/clientImport/api/clientImportApi.js";
import { isImportable } from "../../src/features/clientImport/lib/duplicates.js";
import { createTemporaryUri } from "../../src/features/media/api/temporaryFiles.js";

/** `content` is the text or the bytes of the file. */
export const previewClientFile = async (services, content) => {
  const uri = await createTemporaryUri(services, "clients");
  await services.fileStore.writeBytes(uri, Buffer.from(content));
  return clientImportApi.previewFile(services, uri);
};

/** Adds the possible duplicates too. Resolves to the count of added clients. */
export const importClientFile = async (services, content) => {
  const { entries } = await previewClientFile(services, content);
  return clientImportApi.importClients(services, entries.filter(isImportable));
};
