import { View } from "react-native";
import { EmptyState } from "../../../components/index.js";

// The View keeps the message at the top, clear of the keyboard.
const NoMatches = () => (
  <View>
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Check the spelling, or try fewer words."
    />
  </View>
);

export default NoMatches;
