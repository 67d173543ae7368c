import { openStorage } from "./database/openStorage.js";
import defineBackgroundTasks from "./defineBackgroundTasks.js";

/** Call at module scope of the entry file. The database then opens while React starts. */
const startServices = (deviceServices) => {
  // StorageProvider and each background task open it again after a failure, and report that.
  openStorage(deviceServices).catch(() => {});
  defineBackgroundTasks(deviceServices);
};

export default startServices;
