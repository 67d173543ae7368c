import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import quickPaymentApi from "../api/quickPaymentApi.js";

const usePaymentTargets = (payer) =>
  useDatabaseQuery(
    ["paymentTargets", payer],
    (services) => quickPaymentApi.listTargets(services, payer),
    { keepsPreviousData: true },
  );

export default usePaymentTargets;
