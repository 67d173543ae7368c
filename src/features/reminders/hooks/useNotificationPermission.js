import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";

const useNotificationPermission = () =>
  useDatabaseQuery(["notificationPermission"], (services) =>
    services.notifications.getPermissionStatus(),
  );

export default useNotificationPermission;
