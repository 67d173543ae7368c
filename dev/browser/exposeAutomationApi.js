import { openStorage } from "../../src/database/openStorage.js";
import createActivityMonitor from "./createActivityMonitor.js";

const apiModules = require.context("../../src/features", true, /\/api\/\w+Api\.js$/);
const sampleDataModules = require.context("../sampleData", false, /Api\.js$/);

const findApi = (apiName) => {
  for (const modules of [apiModules, sampleDataModules]) {
    const modulePath = modules.keys().find((path) => path.endsWith(`/${apiName}.js`));
    if (modulePath) return modules(modulePath).default;
  }
  throw new Error(`No module is named apiName (${apiName})`);
};

/** Defines `window.doneslip`, through which tests and benchmarks arrange and inspect state. */
const exposeAutomationApi = (deviceServices, navigationRef) => {
  const getServices = () => openStorage(deviceServices);
  window.doneslip = {
    activityMonitor: createActivityMonitor(deviceServices),
    deviceServices,
    navigationRef,
    getServices,
    /** callApi("clientApi.createClient", input) */
    callApi: async (methodPath, ...args) => {
      const [apiName, methodName] = methodPath.split(".");
      return findApi(apiName)[methodName](await getServices(), ...args);
    },
    /** callService("permissions.setStatus", "camera", "denied") */
    callService: async (methodPath, ...args) => {
      const [serviceName, methodName] = methodPath.split(".");
      return (await getServices())[serviceName][methodName](...args);
    },
  };
};

export default exposeAutomationApi;
