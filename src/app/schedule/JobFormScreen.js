import { QueryBoundary } from "../../components/index.js";
import { linkEstimateJob } from "../../features/jobBilling/index.js";
import { bookingApi, useBooking } from "../../features/recurrence/index.js";
import {
  BookingForm,
  listPrefilledFields,
  submitBookingEdit,
  useNewBooking,
} from "../../features/schedule/index.js";
import ROUTES from "../../routes/routeNames.js";

const NewJobForm = ({ navigation, params }) => {
  const { copyJobId, estimateId } = params;
  const query = useNewBooking(params);

  const createJob = async (services, booking) => {
    const linkEstimate = (transaction, id) =>
      linkEstimateJob(services, transaction, estimateId, id);
    const jobId = await bookingApi.createBooking(services, booking, {
      copyJobId,
      onInsert: estimateId && linkEstimate,
    });
    navigation.replace(ROUTES.JOB_DETAIL, { jobId });
  };

  return (
    <QueryBoundary query={query} screenTitle="New job">
      {(booking) => (
        <BookingForm
          booking={booking}
          prefilledFields={listPrefilledFields(params)}
          isClientFixed={Boolean(estimateId)}
          onSubmit={createJob}
        />
      )}
    </QueryBoundary>
  );
};

const EditJobForm = ({ navigation, target }) => {
  const query = useBooking(target);

  const updateJob = async (services, booking) => {
    const isSaved = await submitBookingEdit(services, { target, stored: query.data, booking });
    if (isSaved) navigation.goBack();
  };

  return (
    <QueryBoundary query={query} screenTitle="Edit job">
      {(stored) => (
        <BookingForm
          booking={stored.booking}
          target={target}
          stored={stored}
          onSubmit={updateJob}
        />
      )}
    </QueryBoundary>
  );
};

/**
 * Edits a target of bookingApi, such as `{ jobId }`. Otherwise it creates a job
 * from `{ clientId?, propertyId?, startAt?, copyJobId?, estimateId? }`.
 */
const JobFormScreen = ({ navigation, route: { params = {} } }) =>
  params.jobId || params.recurrenceId || params.stayId ? (
    <EditJobForm navigation={navigation} target={params} />
  ) : (
    <NewJobForm navigation={navigation} params={params} />
  );

export default JobFormScreen;
