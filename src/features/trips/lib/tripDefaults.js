import { formatTime } from "../../../helpers/dates.js";
import { MAX_NAME_LENGTH } from "../../../helpers/limits.js";
import { COMMON_PURPOSES, RETURN_PURPOSE } from "../constants.js";

/** The fields that a drive to `job` implies. */
export const buildJobTripValues = ({ id, title, address, clientName, clientAddress }) => {
  const purpose = `${title} for ${clientName}`;
  return {
    jobId: id,
    destination: address ?? clientAddress ?? clientName,
    purpose: purpose.length <= MAX_NAME_LENGTH ? purpose : title,
  };
};

/**
 * Returns `[{ label, values }]`, the likeliest first: the open ones of a day's `jobs`, the drive
 * back from a completed one, the common purposes, then the completed jobs.
 */
export const buildTripSuggestions = (jobs, businessAddress) => {
  const suggestJobs = (...statuses) =>
    jobs
      .filter(({ status }) => statuses.includes(status))
      .map((job) => ({
        label: `${job.clientName}, ${formatTime(job.startAt)}`,
        values: buildJobTripValues(job),
      }));
  const suggestPurpose = (purpose, values) => ({ label: purpose, values: { purpose, ...values } });
  const completedJobs = suggestJobs("completed");
  return [
    ...suggestJobs("scheduled", "in_progress"),
    completedJobs.length > 0 &&
      suggestPurpose(RETURN_PURPOSE, businessAddress && { destination: businessAddress }),
    ...COMMON_PURPOSES.map((purpose) => suggestPurpose(purpose)),
    ...completedJobs,
  ].filter(Boolean);
};

/** The same drive on `date`. The job link is dropped: that job had its own trip. */
export const buildRepeatedTrip = ({ origin, destination, miles, purpose }, date) => ({
  date,
  origin,
  destination,
  miles,
  purpose,
  jobId: null,
});

export const buildReturnTrip = ({ date, origin, destination, miles, purpose, jobId }) => ({
  date,
  origin: destination,
  destination: origin,
  miles,
  purpose,
  jobId,
});
