import { Banner, useAction } from "../../../components/index.js";
import reminderApi from "../api/reminderApi.js";
import useNotificationPermission from "../hooks/useNotificationPermission.js";

/** Renders nothing while notifications are allowed. */
const NotificationPermissionBanner = () => {
  const { data: status, refetch } = useNotificationPermission();
  const allowAction = useAction(async (services) => {
    if (status === "denied") await services.linking.openSettings();
    else await reminderApi.requestPermission(services);
    await refetch();
  });

  if (!status || status === "granted") return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="Reminders can't appear. Overdue invoices still show on Today and the Money tab."
      action={{ label: status === "denied" ? "Settings" : "Allow", onPress: allowAction.run }}
    />
  );
};

export default NotificationPermissionBanner;
