import { MAX_NAME_LENGTH } from "../../../helpers/limits.js";

/** The fields that a drive to `job` implies. `job` is `{ title, address, clientName }`. */
export const buildJobTripValues = ({ title, address, clientName }) => {
  const purpose = `${title} for ${clientName}`;
  return {
    destination: address ?? clientName,
    purpose: purpose.length <= MAX_NAME_LENGTH ? purpose : title,
  };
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
