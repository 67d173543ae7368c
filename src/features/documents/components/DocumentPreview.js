import { memo, useMemo } from "react";
import { QueryBoundary } from "../../../components/index.js";
import { useServices } from "../../../services/hooks/useServices.js";
import useThemeFonts from "../hooks/useThemeFonts.js";
import renderDocumentHtml from "../lib/renderDocumentHtml.js";

/** The pages of `preview`, which is `{ content, imageUris }`, as they print in `themeName`. */
const DocumentPreview = ({ preview: { content, imageUris }, themeName }) => {
  const { HtmlPreview } = useServices();
  // The previous theme stays on screen until the fonts of the next one have loaded.
  const themeQuery = useThemeFonts(themeName);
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
