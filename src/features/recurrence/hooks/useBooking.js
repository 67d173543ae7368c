import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import bookingApi from "../api/bookingApi.js";

const useBooking = (target, options) =>
  useDatabaseQuery(
    ["booking", target],
    (services) => bookingApi.getBooking(services, target),
    options,
  );

export default useBooking;
