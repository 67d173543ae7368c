import { shareAsync } from "expo-sharing";

const UNIFORM_TYPE_IDENTIFIERS = {
  "application/pdf": "com.adobe.pdf",
  "application/zip": "public.zip-archive",
  "image/jpeg": "public.jpeg",
  "text/csv": "public.comma-separated-values-text",
};

const shareSheet = {
  /** Also resolves when the user cancels, so it never proves that the file was sent. */
  shareFile: (uri, { mimeType, title }) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: title }),
};

export default shareSheet;
