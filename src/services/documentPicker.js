import { getDocumentAsync } from "expo-document-picker";
import getTemporaryDirectoryUri from "../helpers/getTemporaryDirectoryUri.js";
import crypto from "./crypto.js";
import fileStore from "./fileStore.js";

const IOS_COPY_PATTERN = /^file:.*\/tmp\/[^/]+-Inbox\/[^/]+$/;

// iOS returns a copy, and deletes it at a time of its own: during a read, or long after Delete all data.
const moveToCache = async (uri) => {
  const directoryUri = `${getTemporaryDirectoryUri({ fileStore })}${crypto.createId()}/`;
  const targetUri = directoryUri + uri.split("/").at(-1);
  await fileStore.createDirectory(directoryUri);
  await fileStore.moveFile(uri, targetUri);
  return targetUri;
};

const documentPicker = {
  /**
   * Resolves to `{ uri, name, size }`, or to null when the user cancels. `size` is null when the
   * provider does not know it. `uri` can be the user's own file, so never delete it. Copy it before
   * fileStore.openReader: Android's garbage collector can close the handle of a content:// URI.
   */
  pickDocument: async ({ type = "*/*" } = {}) => {
    // The library's own copy would run on Android's main thread.
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ uri, name, size = null }] = assets;
    return { uri: IOS_COPY_PATTERN.test(uri) ? await moveToCache(uri) : uri, name, size };
  },
};

export default documentPicker;
