import { showActionSheet } from "../../../components/index.js";
import { formatRelativeDate, toLocalDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import estimateBillingApi from "../api/estimateBillingApi.js";

// Resolves to the function that stores the user's answer, or to null when the sheet is closed.
const askAboutEstimate = (services, { id, number, totalCents, jobs }, formatAmount) => {
  const today = toLocalDate(services.clock.getNow());
  const hasOneJob = jobs.length === 1;
  const createAnswer = (action, saveAnswer) => ({ ...action, onPress: () => saveAnswer });
  return showActionSheet({
    title: hasOneJob ? `Is this the job for ${number}?` : `Which visit is ${number} for?`,
    subtitle: `It's signed for ${formatAmount(totalCents)}. Linked, the work is billed once.`,
    actions: [
      ...jobs.map((job) =>
        createAnswer(
          {
            key: job.id,
            label: hasOneJob
              ? "Yes, the same work"
              : joinDetails(formatRelativeDate(job.startAt, today), job.title),
            icon: "link",
          },
          () => estimateBillingApi.linkJob(services, id, job.id),
        ),
      ),
      createAnswer({ label: hasOneJob ? "Not this job" : "None of these", icon: "close" }, () =>
        estimateBillingApi.excludeJobs(
          services,
          id,
          jobs.map((job) => job.id),
        ),
      ),
      createAnswer(
        { label: "It has no job", subtitle: `Don't ask about ${number} again`, icon: "ban" },
        () => estimateBillingApi.excludeJobs(services, id),
      ),
    ],
  });
};

/** Asks about each signed estimate that could be for one of `jobIds`. False if the user backs out. */
const confirmEstimateLinks = async (services, jobIds, formatAmount) => {
  const [estimate] = await estimateBillingApi.listLinkableEstimates(services, jobIds);
  if (!estimate) return true;
  const saveAnswer = await askAboutEstimate(services, estimate, formatAmount);
  if (!saveAnswer) return false;
  await saveAnswer();
  return confirmEstimateLinks(services, jobIds, formatAmount);
};

export default confirmEstimateLinks;
