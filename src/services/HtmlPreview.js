import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

// The library opens a URL outside this list in the phone's browser, so the list admits every URL
// and isInlineDocument rejects it.
const ORIGIN_WHITELIST = ["*"];

const isInlineDocument = ({ url }) => url === "about:blank";

/** Shows self-contained `html` scaled to its viewport width, without scripts or navigation. */
const HtmlPreview = ({ html, label }) => {
  const source = useMemo(() => ({ html }), [html]);
  // The system can end the renderer process of a backgrounded app, which leaves the view blank.
  const [instanceKey, setInstanceKey] = useState(0);
  const recreateWebView = () => setInstanceKey((key) => key + 1);

  return (
    <WebView
      key={instanceKey}
      aria-label={label}
      source={source}
      javaScriptEnabled={false}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isInlineDocument}
      onContentProcessDidTerminate={recreateWebView}
      onRenderProcessGone={recreateWebView}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
      style={styles.webView}
    />
  );
};

export default HtmlPreview;

const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
