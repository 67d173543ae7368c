import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../../assets/theme/index.js";
import { FilterChips, QueryBoundary } from "../../../components/index.js";
import { useServices } from "../../../services/hooks/useServices.js";
import useThemeFonts from "../hooks/useThemeFonts.js";
import renderDocumentHtml from "../lib/renderDocumentHtml.js";

/** The pages of `preview`, which is `{ content, imageUris }`, as they print in `themeName`. */
const DocumentPreview = ({ preview: { content, imageUris }, themeName }) => {
  const { HtmlPreview } = useServices();
  // The previous theme stays on screen until the fonts of the next one have loaded.
  const themeQuery = useThemeFonts(themeName);
  const loadedTheme = themeQuery.data;
  const [requestedIndex, setRequestedIndex] = useState(0);
  const parts = useMemo(
    () => loadedTheme && renderDocumentHtml(content, { ...loadedTheme, imageUris }),
    [content, imageUris, loadedTheme],
  );

  const renderPart = () => {
    const index = Math.min(requestedIndex, parts.length - 1);
    const options = parts.map(({ firstPageNumber, lastPageNumber }, value) => ({
      value,
      label: `Pages ${firstPageNumber}–${lastPageNumber}`,
    }));
    return (
      <>
        {parts.length > 1 && (
          <View style={styles.parts}>
            <FilterChips
              label="Pages"
              options={options}
              value={index}
              onChange={setRequestedIndex}
            />
          </View>
        )}
        <HtmlPreview html={parts[index].html} label="PDF preview" />
      </>
    );
  };

  return <QueryBoundary query={themeQuery}>{renderPart}</QueryBoundary>;
};

export default memo(DocumentPreview);

const styles = StyleSheet.create({
  parts: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
