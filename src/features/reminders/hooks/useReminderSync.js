import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import useReconciliation from "../../../database/hooks/useReconciliation.js";
import ROUTES from "../../../routes/routeNames.js";
import { useServices } from "../../../services/hooks/useServices.js";
import reminderApi from "../api/reminderApi.js";

const SOURCE_TABLES = ["businessProfile", "clients", "invoices", "payments"];

const openInvoice = (navigationRef, invoiceId) => {
  const route = navigationRef.getCurrentRoute();
  if (route?.name === ROUTES.INVOICE_DETAIL && route.params.invoiceId === invoiceId) return;
  // navigate would reuse another invoice's screen, and with it an open payment sheet.
  navigationRef.dispatch(StackActions.push(ROUTES.INVOICE_DETAIL, { invoiceId }));
};

/** Keeps reminders scheduled, and opens the invoice of a tapped one. Mount it after the navigator. */
const useReminderSync = () => {
  const { notifications } = useServices();
  const navigationRef = useContext(NavigationContainerRefContext);

  useReconciliation(reminderApi.syncReminders, SOURCE_TABLES);
  useEffect(
    () =>
      notifications.subscribeToTaps(({ data }) => {
        if (data?.invoiceId) openInvoice(navigationRef, data.invoiceId);
        if (data?.taxYear) navigationRef.navigate(ROUTES.TAX_EXPORT, { year: data.taxYear });
      }),
    [navigationRef, notifications],
  );
};

export default useReminderSync;
