import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

/** Hides the splash screen once the content rendered beside it is mounted. */
const SplashScreenDismissal = () => {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return null;
};

export default SplashScreenDismissal;
