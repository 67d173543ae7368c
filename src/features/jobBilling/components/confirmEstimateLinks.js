import { showActionSheet } from "../../../components/index.js";
import { formatRelativeDate, toLocalDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import describeSignedEstimate from "../../estimates/lib/describeSignedEstimate.js";
import estimateBillingApi from "../api/estimateBillingApi.js";

// Each sheet resolves to true once an answer is stored, and otherwise to a falsy value.
const createAnswer = (action, saveAnswer) => ({
  ...action,
  onPress: () => saveAnswer().then(() => true),
});

const createLinkAnswer = (services, estimate, job, action) =>
  createAnswer({ ...action, icon: "link" }, () =>
    estimateBillingApi.linkJob(services, estimate.id, job.id),
  );

const listExclusionAnswers = (services, estimates) => {
  const [{ number, jobs }] = estimates;
  const hasOneEstimate = estimates.length === 1;
  const excludeJobs = (getJobIds) =>
    estimateBillingApi.addJobExclusions(
      services,
      estimates.map((estimate) => ({ id: estimate.id, jobIds: getJobIds?.(estimate) })),
    );
  return [
    createAnswer(
      {
        label: hasOneEstimate && jobs.length === 1 ? "Not this job" : "None of these",
        icon: "close",
      },
      () => excludeJobs((estimate) => estimate.jobs.map(({ id }) => id)),
    ),
    createAnswer(
      {
        label: hasOneEstimate ? "It has no job" : "They have no job",
        subtitle: `Don't ask about ${hasOneEstimate ? number : "these"} again`,
        icon: "ban",
      },
      excludeJobs,
    ),
  ];
};

const askAboutEstimate = (services, estimate, { formatAmount, today }) => {
  const { number, jobs } = estimate;
  const hasOneJob = jobs.length === 1;
  return showActionSheet({
    title: hasOneJob ? `Is this the job for ${number}?` : `Which visit is ${number} for?`,
    subtitle: describeSignedEstimate(estimate, today, formatAmount),
    actions: [
      ...jobs.map((job) =>
        createLinkAnswer(services, estimate, job, {
          key: job.id,
          ...(hasOneJob
            ? { label: "Yes, the same work", subtitle: "It's billed once, as signed" }
            : { label: joinDetails(formatRelativeDate(job.startAt, today), job.title) }),
        }),
      ),
      ...listExclusionAnswers(services, [estimate]),
    ],
  });
};

const askAboutEstimates = (services, estimates, options) => {
  const createEstimateAction = (estimate) => {
    const action = {
      label: estimate.number,
      subtitle: describeSignedEstimate(estimate, options.today, options.formatAmount),
    };
    return estimate.jobs.length === 1
      ? createLinkAnswer(services, estimate, estimate.jobs[0], action)
      : { ...action, icon: "link", onPress: () => askAboutEstimate(services, estimate, options) };
  };
  return showActionSheet({
    title: "Is this work in an estimate?",
    subtitle: "Linked, it's billed once, as signed",
    actions: [...estimates.map(createEstimateAction), ...listExclusionAnswers(services, estimates)],
  });
};

/** Asks about the signed estimates that could be for one of `jobIds`. False if the user backs out. */
const confirmEstimateLinks = async (services, jobIds, formatAmount) => {
  const estimates = await estimateBillingApi.listLinkableEstimates(services, jobIds);
  if (estimates.length === 0) return true;
  const options = { formatAmount, today: toLocalDate(services.clock.getNow()) };
  const isAnswered = await (estimates.length === 1
    ? askAboutEstimate(services, estimates[0], options)
    : askAboutEstimates(services, estimates, options));
  return Boolean(isAnswered) && confirmEstimateLinks(services, jobIds, formatAmount);
};

export default confirmEstimateLinks;
