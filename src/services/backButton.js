import { BackHandler } from "react-native";

/** Android's back button. Only the most recent subscriber receives a press. */
const backButton = {
  subscribe: (listener) => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export default backButton;
