import { openStorage } from "../../../database/openStorage.js";
import { applyDateConventions } from "../../../helpers/dates.js";
import { RECURRENCE_TASK_NAME } from "../constants.js";
import recurrenceApi from "./recurrenceApi.js";

/** `onGenerated(services)` does the work of commit listeners, which a background run lacks. */
const defineRecurrenceTask = (deviceServices, onGenerated) =>
  deviceServices.backgroundTasks.defineTask(RECURRENCE_TASK_NAME, async () => {
    applyDateConventions(deviceServices.locale);
    const services = await openStorage(deviceServices);
    await recurrenceApi.generateJobs(services);
    await onGenerated(services);
  });

export default defineRecurrenceTask;
