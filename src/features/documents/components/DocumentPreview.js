import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../../assets/theme/index.js";
import { FilterChips } from "../../../components/index.js";
import { useServices } from "../../../services/hooks/useServices.js";
import renderDocumentHtml from "../lib/renderDocumentHtml.js";

/** The pages of `preview`, `{ content, imageUris, fonts }`, as they print in `themeName`. */
const DocumentPreview = ({ preview: { content, imageUris, fonts }, themeName }) => {
  const { HtmlPreview } = useServices();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const parts = useMemo(
    () => renderDocumentHtml(content, { themeName, imageUris, fonts }),
    [content, fonts, imageUris, themeName],
  );

  const index = Math.min(requestedIndex, parts.length - 1);
  const options = parts.map(({ firstPageNumber, lastPageNumber }, value) => ({
    value,
    label: `Pages ${firstPageNumber}–${lastPageNumber}`,
  }));
  return (
    <>
      {parts.length > 1 && (
        <View style={styles.parts}>
          <FilterChips label="Pages" options={options} value={index} onChange={setRequestedIndex} />
        </View>
      )}
      <HtmlPreview html={parts[index].html} label="PDF preview" />
    </>
  );
};

export default memo(DocumentPreview);

const styles = StyleSheet.create({
  parts: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
