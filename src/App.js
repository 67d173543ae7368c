import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ProfileProvider from "./app/shell/ProfileProvider.js";
import SplashScreenDismissal from "./app/shell/SplashScreenDismissal.js";
import StorageProvider from "./app/shell/StorageProvider.js";
import useStorage from "./app/shell/useStorage.js";
import FONT_ASSETS from "./assets/theme/fontAssets.js";
import { ThemeProvider } from "./assets/theme/index.js";
import { ErrorBoundary } from "./components/index.js";
import { RecoveryGate } from "./features/backup/index.js";
import { AppLockGate } from "./features/lock/index.js";
import { applyDateConventions } from "./helpers/dates.js";
import RootNavigator from "./navigators/RootNavigator.js";

SplashScreen.preventAutoHideAsync();

/** `services` holds the device adapters: see src/services/index.js. */
const App = ({ services, navigationRef }) => {
  // Not in StorageProvider, which SafeAreaProvider mounts only once it has measured the window.
  const storage = useStorage(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useLayoutEffect(() => applyDateConventions(services.locale), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary onError={SplashScreen.hide}>
              <StorageProvider {...storage}>
                <ProfileProvider>
                  {areFontsLoaded || fontError ? (
                    <>
                      <SplashScreenDismissal />
                      <AppLockGate>
                        <RecoveryGate>
                          <RootNavigator navigationRef={navigationRef} />
                        </RecoveryGate>
                      </AppLockGate>
                    </>
                  ) : null}
                </ProfileProvider>
              </StorageProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
