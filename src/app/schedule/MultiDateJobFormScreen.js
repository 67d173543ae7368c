import { QueryBoundary, showToast } from "../../components/index.js";
import {
  batchBookingApi,
  DEFAULT_START_MINUTE,
  MultiDateBookingForm,
  useNewBooking,
} from "../../features/schedule/index.js";
import { toInstant } from "../../helpers/dates.js";
import { formatCount } from "../../helpers/text.js";
import { useToday } from "../../services/hooks/useClock.js";

const TITLE = "Add visits";

/** Its params are `{ clientId }` or `{ propertyId }`. */
const MultiDateJobFormScreen = ({ navigation, route }) => {
  const query = useNewBooking({
    ...route.params,
    startAt: toInstant(useToday(), DEFAULT_START_MINUTE),
  });

  const createJobs = async (services, values) => {
    const jobIds = await batchBookingApi.createBookings(services, values);
    showToast(`${formatCount(jobIds.length, "visit")} added`);
    navigation.goBack();
  };

  return (
    <QueryBoundary query={query} screenTitle={TITLE}>
      {(booking) => <MultiDateBookingForm title={TITLE} booking={booking} onSubmit={createJobs} />}
    </QueryBoundary>
  );
};

export default MultiDateJobFormScreen;
