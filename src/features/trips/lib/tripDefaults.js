import { MAX_NAME_LENGTH } from "../../../helpers/limits.js";

/** The fields that a drive to `job` implies. */
export const buildJobTripValues = ({ title, address, clientName, clientAddress }) => {
  const purpose = `${title} for ${clientName}`;
  return {
    destination: address ?? clientAddress ?? clientName,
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
