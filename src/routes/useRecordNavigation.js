import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import ROUTES from "./routeNames.js";

/** Functions that open a record by its id. Their identity is stable, for memoized rows. */
const useRecordNavigation = () => {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openClient: (clientId) => navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId }),
      openJob: (jobId) => navigation.navigate(ROUTES.JOB_DETAIL, { jobId }),
      openProperty: (propertyId) => navigation.navigate(ROUTES.PROPERTY_DETAIL, { propertyId }),
      openTimeOff: (timeOffPeriodId) => navigation.navigate(ROUTES.TIME_OFF, { timeOffPeriodId }),
      openInvoice: (invoiceId) => navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId }),
      openPayment: (paymentId) => navigation.navigate(ROUTES.PAYMENT_DETAIL, { paymentId }),
      openStatement: (clientId) => navigation.navigate(ROUTES.STATEMENT, { clientId }),
      openEstimate: (estimateId) => navigation.navigate(ROUTES.ESTIMATE_DETAIL, { estimateId }),
      openExpense: (expenseId) => navigation.navigate(ROUTES.EXPENSE_FORM, { expenseId }),
      openTrip: (tripId) => navigation.navigate(ROUTES.TRIP_FORM, { tripId }),
      openJobBilling: (clientId) => navigation.navigate(ROUTES.JOB_BILLING, { clientId }),
      openCamera: (params) => navigation.navigate(ROUTES.CAMERA, params),
      openPair: (jobId, pairId) => navigation.navigate(ROUTES.PHOTO_PAIR, { jobId, pairId }),
      openPhoto: (jobId, photoId) => navigation.navigate(ROUTES.PHOTO_VIEWER, { jobId, photoId }),
    }),
    [navigation],
  );
};

export default useRecordNavigation;
