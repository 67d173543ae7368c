import { Platform } from "react-native";

// require, not import: some of the phone's adapters throw when a browser evaluates them.
if (Platform.OS === "web") require("./browser/startBrowserApp.js").default();
else require("./startPhoneApp.js").default();
