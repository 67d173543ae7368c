import { formatTime } from "../../../helpers/dates.js";
import { MAX_NAME_LENGTH } from "../../../helpers/limits.js";
import { toSingleLine } from "../../../helpers/text.js";
import { COMMON_PURPOSES, RETURN_PURPOSE } from "../constants.js";

/** The fields that a drive to `job` implies. */
export const buildJobTripValues = ({ id, title, address, clientName }) => {
  const purpose = `${title} for ${clientName}`;
  return {
    jobId: id,
    destination: toSingleLine(address) ?? clientName,
    purpose: purpose.length <= MAX_NAME_LENGTH ? purpose : title,
  };
};

/**
 * The fields of `trip` after its job changes. Text that the previous job implied follows, and typed
 * text stays. Both other arguments are results of buildJobTripValues.
 */
export const applyJobChange = (trip, jobValues, previousJobValues = {}) => {
  const isImplied = (name) => !trip[name] || trip[name] === previousJobValues[name];
  const isFromJob =
    Boolean(trip.origin) &&
    trip.origin === previousJobValues.destination &&
    trip.destination !== previousJobValues.destination;
  return {
    ...(isImplied("purpose") && { purpose: jobValues.purpose }),
    ...(isFromJob &&
      trip.destination !== jobValues.destination && { origin: jobValues.destination }),
    ...(!isFromJob && isImplied("destination") && { destination: jobValues.destination }),
  };
};

/** The fields of a new `trip` after its date changes, from the defaults of both dates. */
export const applyDateChange = (trip, defaults, previousDefaults) => {
  if (trip.purpose === RETURN_PURPOSE) return {};
  const defaultFields = ["origin", "destination"].filter(
    (name) => (trip[name] || null) === (previousDefaults[name] ?? null),
  );
  return Object.fromEntries(defaultFields.map((name) => [name, defaults[name] ?? null]));
};

/**
 * The fields of `trip` after one of `suggestions` is chosen. It keeps its job, whose result of
 * buildJobTripValues is `jobValues`, unless the suggestion names another.
 */
export const applySuggestion = (trip, { values }, { suggestions, jobValues }) => {
  const isImplied = (text) =>
    !text ||
    text === jobValues?.destination ||
    suggestions.some((suggestion) => suggestion.values.destination === text);
  const isFromJob = values.purpose === RETURN_PURPOSE && jobValues && isImplied(trip.origin);
  // The drive back became the drive there.
  const isReversed = values.jobId && values.destination === trip.origin;
  return {
    ...(isImplied(trip.destination) && { destination: null }),
    ...(isFromJob && { origin: jobValues.destination }),
    ...(isReversed && { origin: trip.destination }),
    ...values,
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
