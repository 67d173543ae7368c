import { registerRootComponent } from "expo";
import App from "./src/App.js";
import defineBackgroundTasks from "./src/defineBackgroundTasks.js";
import deviceServices from "./src/services/index.js";

defineBackgroundTasks(deviceServices);

const Root = () => <App services={deviceServices} />;

registerRootComponent(Root);
