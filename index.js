import { registerRootComponent } from "expo";
import App from "./src/App.js";
import deviceServices from "./src/services/index.js";
import startServices from "./src/startServices.js";

startServices(deviceServices);

const Root = () => <App services={deviceServices} />;

registerRootComponent(Root);
