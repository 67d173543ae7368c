/** Records each shared file. Like Android's share sheet, it rejects an overlapping call. */
const createFakeShareSheet = (fileStore, onShare) => {
  const sharedFiles = [];
  let isSharing = false;

  const shareFile = async (uri, { mimeType }) => {
    if (isSharing) throw new Error("shareFile was called while another call is pending");
    isSharing = true;
    try {
      const size = await fileStore.getFileSize(uri);
      if (size === null) throw new Error(`No file exists at uri (${uri})`);
      const file = { uri, name: decodeURIComponent(uri.split("/").pop()), mimeType, size };
      await onShare?.(file);
      sharedFiles.push(file);
    } finally {
      isSharing = false;
    }
  };

  return { shareFile, listSharedFiles: () => [...sharedFiles] };
};

export default createFakeShareSheet;
