import { getDocumentAsync } from "expo-document-picker";

const documentPicker = {
  /** Resolves to `{ uri, name }`, or to null when the user cancels. */
  pickDocument: async ({ type = "*/*", copyToCacheDirectory = true } = {}) => {
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory });
    return assets ? { uri: assets[0].uri, name: assets[0].name } : null;
  },
};

export default documentPicker;
