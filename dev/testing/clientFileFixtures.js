import path from "node:path";

/** Made-up rows under each product's column names. Tests run from the repository's root. */
export const CLIENT_FILE_DIRECTORY = path.resolve("dev/testing/clientFiles");

export const getClientFilePath = (fileName) => path.join(CLIENT_FILE_DIRECTORY, fileName);
