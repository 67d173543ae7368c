import { getDocumentAsync } from "expo-document-picker";

const documentPicker = {
  /**
   * Resolves to `{ uri, name, size }`, or to null when the user cancels. `size` is null when the
   * provider does not know it. `uri` is the user's own file, so it is never deleted. Copy it before
   * fileStore.openReader: Android's garbage collector can close the handle of a content:// URI.
   */
  pickDocument: async ({ type = "*/*" } = {}) => {
    // The library's own copy would run on Android's main thread.
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ uri, name, size = null }] = assets;
    return { uri, name, size };
  },
};

export default documentPicker;
