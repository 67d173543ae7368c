import { useState } from "react";
import { StyleSheet, View } from "react-native";

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="width=(\d+)/;

/** An iframe ignores the viewport tag, so it is scaled here as a phone's web view would scale it. */
const BrowserHtmlPreview = ({ html, label }) => {
  const [size, setSize] = useState(null);
  const viewportWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)[1]);
  const scale = size?.width / viewportWidth;

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={label}
          // Scripts, forms, popups and top navigation stay disabled.
          sandbox="allow-same-origin"
          srcDoc={html}
          style={{
            position: "absolute",
            width: viewportWidth,
            height: size.height / scale,
            border: 0,
            colorScheme: "light",
            transform: `scale(${scale})`,
            transformOrigin: "0 0",
          }}
        />
      )}
    </View>
  );
};

export default BrowserHtmlPreview;

const styles = StyleSheet.create({ container: { flex: 1, overflow: "hidden" } });
