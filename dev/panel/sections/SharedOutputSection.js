import { useSyncExternalStore } from "react";
import { readBlob } from "../../browser/browserFileStore.js";

// A download bypasses the service worker, so it needs an object URL.
const downloadFile = async ({ uri, name }) => {
  const href = URL.createObjectURL(await readBlob(uri));
  Object.assign(document.createElement("a"), { href, download: name }).click();
};

const SharedOutputSection = ({ deviceServices: { shareSheet, linking } }) => {
  const sharedFiles = useSyncExternalStore(shareSheet.subscribe, shareSheet.listSharedFiles);
  const lastUrl = linking.listOpenedUrls().at(-1);
  return (
    <fieldset>
      <legend>Share sheet and other apps</legend>
      {sharedFiles.length === 0 && <p>Shared files appear here.</p>}
      {sharedFiles.map((file, index) => (
        <button key={index} onClick={() => downloadFile(file)}>
          Download {file.name}
        </button>
      ))}
      {lastUrl ? <p>Last link opened: {lastUrl}</p> : null}
    </fieldset>
  );
};

export default SharedOutputSection;
