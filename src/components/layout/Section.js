import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import TextButton from "../primitives/TextButton.js";
import Row from "./Row.js";

/** An uppercase title above its content. `action` is `{ label, onPress }`; `detail` is text. */
const Section = ({ title, action, detail, children }) => (
  <View style={styles.section}>
    <Row style={styles.header}>
      <AppText role="heading" variant="section" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" isTabular maxFontSizeMultiplier={1.4}>
          {detail}
        </AppText>
      ) : null}
      {action ? <TextButton style={styles.action} {...action} /> : null}
    </Row>
    {children}
  </View>
);

export default Section;

const styles = StyleSheet.create({
  // The header is as tall as its touch target; the negative margins restore the visual spacing.
  section: { gap: 10, marginTop: -10 },
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: -12 },
  title: { flex: 1, paddingVertical: 10 },
  action: { justifyContent: "flex-end" },
});
