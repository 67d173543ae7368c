import { Linking } from "react-native";

const linking = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

export default linking;
