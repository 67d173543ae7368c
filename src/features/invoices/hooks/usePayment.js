import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import paymentApi from "../api/paymentApi.js";

const usePayment = (paymentId) =>
  useDatabaseQuery(["payment", paymentId], (services) =>
    paymentApi.getPayment(services, paymentId),
  );

export default usePayment;
