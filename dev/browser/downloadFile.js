import { readBlob } from "./browserFileStore.js";

// A download bypasses the service worker, so it needs an object URL.
const downloadFile = async ({ uri, name }) => {
  const href = URL.createObjectURL(await readBlob(uri));
  Object.assign(document.createElement("a"), { href, download: name }).click();
};

export default downloadFile;
