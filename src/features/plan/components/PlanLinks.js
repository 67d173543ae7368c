import { StyleSheet, View } from "react-native";
import { TextButton, useAction } from "../../../components/index.js";
import { showLegalDocument } from "../../about/index.js";
import { SUBSCRIPTION_SETTINGS_URLS } from "../constants.js";

/** The links that the stores require beside an offer of a subscription. */
const PlanLinks = () => {
  const settingsAction = useAction(({ linking, platform }) =>
    linking.openUrl(SUBSCRIPTION_SETTINGS_URLS[platform]),
  );
  return (
    <View style={styles.links}>
      <TextButton label="Privacy" onPress={() => showLegalDocument("privacy")} />
      <TextButton label="Terms of use" onPress={() => showLegalDocument("terms")} />
      <TextButton label="Manage subscription" onPress={settingsAction.run} />
    </View>
  );
};

export default PlanLinks;

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 20 },
});
