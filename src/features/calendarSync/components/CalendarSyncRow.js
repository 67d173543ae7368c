import { showPermissionDialog, SwitchRow, useAction } from "../../../components/index.js";
import { useProfile } from "../../profile/index.js";
import calendarSyncApi from "../api/calendarSyncApi.js";
import { CALENDAR_TITLE } from "../constants.js";
import useCalendarPermission from "../hooks/useCalendarPermission.js";

const SUBTITLES = {
  off: "Show your jobs in your phone's calendar",
  on: `Your jobs are in the “${CALENDAR_TITLE}” calendar`,
  paused: "Stopped because calendar access was turned off",
};

const PERMISSION_DIALOG = {
  title: "Calendar access is off",
  message:
    "Doneslip needs full calendar access to add your jobs and keep them up to date, so sync " +
    "stays off. Allow it in Settings, then try again.",
};

const CalendarSyncRow = () => {
  const isEnabled = Boolean(useProfile()?.isCalendarSyncEnabled);
  const { data: hasPermission } = useCalendarPermission(isEnabled);
  const enabledStatus = hasPermission === false ? "paused" : "on";
  const status = isEnabled ? enabledStatus : "off";

  const toggleSyncAction = useAction(async (services, shouldEnable) => {
    if (!shouldEnable) await calendarSyncApi.disableSync(services);
    else if (!(await calendarSyncApi.enableSync(services))) {
      await showPermissionDialog(services, PERMISSION_DIALOG);
    }
  });

  return (
    <SwitchRow
      icon="calendar"
      title="Calendar sync"
      subtitle={SUBTITLES[status]}
      value={status === "on"}
      onChange={toggleSyncAction.run}
    />
  );
};

export default CalendarSyncRow;
