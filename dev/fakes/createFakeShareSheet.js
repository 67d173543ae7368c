import createStore from "../../src/helpers/createStore.js";

/** Records each shared file. Like Android's share sheet, it rejects an overlapping call. */
const createFakeShareSheet = (fileStore) => {
  const store = createStore({ sharedFiles: [] });
  const listSharedFiles = () => store.getState().sharedFiles;
  let isSharing = false;

  const shareFile = async (uri, { mimeType }) => {
    if (isSharing) throw new Error("shareFile was called while another call is pending");
    isSharing = true;
    try {
      const size = await fileStore.getFileSize(uri);
      if (size === null) throw new Error(`No file exists at uri (${uri})`);
      const name = decodeURIComponent(uri.split("/").pop());
      store.updateState({ sharedFiles: [...listSharedFiles(), { uri, name, mimeType, size }] });
    } finally {
      isSharing = false;
    }
  };

  return { shareFile, listSharedFiles, subscribe: store.subscribe };
};

export default createFakeShareSheet;
