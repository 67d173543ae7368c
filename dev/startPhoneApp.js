import { isRunningInExpoGo, registerRootComponent } from "expo";
import App from "../src/App.js";
import defineBackgroundTasks from "../src/defineBackgroundTasks.js";
import createStore from "../src/helpers/createStore.js";
import deviceServices from "../src/services/index.js";
import createExpoGoLocation from "./createExpoGoLocation.js";
import createFakeServices from "./fakes/createFakeServices.js";

/** The real adapters, except for billing and the background work that Expo Go cannot run. */
const startPhoneApp = () => {
  const { billing, backgroundTasks } = createFakeServices(createStore({}));
  const services = {
    ...deviceServices,
    billing,
    ...(isRunningInExpoGo() && { location: createExpoGoLocation(), backgroundTasks }),
  };
  defineBackgroundTasks(services);
  registerRootComponent(() => <App services={services} />);
};

export default startPhoneApp;
