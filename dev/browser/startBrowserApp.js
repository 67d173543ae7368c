import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";
import App from "../../src/App.js";
import defineBackgroundTasks from "../../src/defineBackgroundTasks.js";
import DevelopmentLayout from "../panel/DevelopmentLayout.js";
import { startFileServiceWorker } from "./browserFileStore.js";
import createBrowserServices from "./createBrowserServices.js";
import exposeAutomationApi from "./exposeAutomationApi.js";

const startBrowserApp = async () => {
  const services = createBrowserServices();
  const navigationRef = createNavigationContainerRef();

  // Inactive tabs are then hidden, as they are on a phone.
  enableScreens();
  // Escape is Android's back button.
  window.addEventListener(
    "keydown",
    ({ key }) => {
      if (key !== "Escape" || services.backButton.pressButton()) return;
      if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
    },
    { capture: true },
  );
  // A browser scrolls a clipped view to reveal a focused input. On a phone, such a view is fixed.
  window.addEventListener(
    "scroll",
    ({ target }) => {
      if (target.tagName === "DIV" && getComputedStyle(target).overflow === "hidden") {
        Object.assign(target, { scrollTop: 0, scrollLeft: 0 });
      }
    },
    { capture: true },
  );

  defineBackgroundTasks(services);
  exposeAutomationApi(services, navigationRef);
  await startFileServiceWorker();
  registerRootComponent(() => (
    <DevelopmentLayout deviceServices={services}>
      <App services={services} navigationRef={navigationRef} />
    </DevelopmentLayout>
  ));
};

export default startBrowserApp;
