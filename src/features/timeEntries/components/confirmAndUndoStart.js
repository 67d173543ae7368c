import { showDialog } from "../../../components/index.js";
import { MIN_WORK_DURATION_MS } from "../../jobs/constants.js";
import { jobApi } from "../../jobs/index.js";
import { getEntryMinutes } from "../../jobs/lib/timerRules.js";
import { formatMinutes } from "../../pricing/lib/describeLine.js";
import timeEntryApi from "../api/timeEntryApi.js";
import { endEntryAt } from "../lib/timeEntryRules.js";

/** Marks a job as not started. It asks first if that would drop running time that could be real. */
const confirmAndUndoStart = async (services, jobId) => {
  const entry = (await timeEntryApi.listEntries(services, jobId)).find(
    ({ endedAt }) => endedAt === null,
  );
  const now = services.clock.getNow();
  if (entry && now - entry.startedAt >= MIN_WORK_DURATION_MS) {
    const choice = await showDialog({
      title: `Keep the ${formatMinutes(getEntryMinutes(endEntryAt(entry, now)))} on the timer?`,
      message: "The job goes back to Scheduled either way.",
      choices: [
        { value: "keep", label: "Keep the time" },
        { value: "delete", label: "Delete the time", variant: "danger" },
      ],
    });
    if (!choice) return;
    if (choice === "keep") await timeEntryApi.pauseTimer(services, jobId);
  }
  await jobApi.restoreJob(services, jobId);
};

export default confirmAndUndoStart;
