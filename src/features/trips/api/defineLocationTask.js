import { openStorage } from "../../../database/openStorage.js";
import recordFixes from "./recordFixes.js";

const defineLocationTask = (deviceServices) =>
  deviceServices.location.defineTask(async (fixes) =>
    recordFixes(await openStorage(deviceServices), fixes),
  );

export default defineLocationTask;
