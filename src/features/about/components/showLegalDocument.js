import { View } from "react-native";
import { AppText, openOverlay, Sheet } from "../../../components/index.js";
import { LEGAL_DOCUMENTS } from "../constants.js";

/** `name` is a key of LEGAL_DOCUMENTS. It is a sheet, so that it opens above the upgrade sheet. */
const showLegalDocument = (name) => {
  const { title, icon, sections } = LEGAL_DOCUMENTS[name];
  return openOverlay((close) => (
    <Sheet title={title} icon={icon} isFullHeight onClose={close}>
      {Object.entries(sections).map(([heading, text]) => (
        <View key={heading} tabIndex={0}>
          <AppText role="heading" variant="bodyStrong">
            {heading}
          </AppText>
          <AppText color="textMuted">{text}</AppText>
        </View>
      ))}
    </Sheet>
  ));
};

export default showLegalDocument;
