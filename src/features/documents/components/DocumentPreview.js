import { memo, useMemo } from "react";
import { QueryBoundary } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { useServices } from "../../../services/hooks/useServices.js";
import { readFonts } from "../api/documentAssets.js";
import renderDocumentHtml from "../lib/renderDocumentHtml.js";
import { THEMES } from "../lib/themes/index.js";

/** The pages of `preview`, which is `{ content, imageUris }`, as they print in `themeName`. */
const DocumentPreview = ({ preview: { content, imageUris }, themeName }) => {
  const { HtmlPreview } = useServices();
  // The previous theme stays on screen until the fonts of the next one have loaded.
  const themeQuery = useDatabaseQuery(
    ["documentTheme", themeName],
    async (services) => ({
      themeName,
      fonts: await readFonts(services, THEMES[themeName].fontWeights),
    }),
    { keepsPreviousData: true },
  );
  const loadedTheme = themeQuery.data;
  const html = useMemo(
    () => loadedTheme && renderDocumentHtml(content, { ...loadedTheme, imageUris }),
    [content, imageUris, loadedTheme],
  );

  return (
    <QueryBoundary query={themeQuery}>
      {() => <HtmlPreview html={html} label="PDF preview" />}
    </QueryBoundary>
  );
};

export default memo(DocumentPreview);
