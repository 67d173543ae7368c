import { getDocumentAsync } from "expo-document-picker";

const documentPicker = {
  /** Resolves to `{ uri, name }`, or to null when the user cancels. */
  pickDocument: async ({ type = "*/*" } = {}) => {
    // expo-file-system does not retain the descriptor of a content:// URI, so Android's garbage
    // collector could close the original file during a long read.
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: true });
    return assets ? { uri: assets[0].uri, name: assets[0].name } : null;
  },
};

export default documentPicker;
