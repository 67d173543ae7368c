import {
  AppText,
  RowGroup,
  Screen,
  ScreenScrollView,
  SwitchRow,
  useAction,
} from "../../components/index.js";
import { useProfile } from "../../features/profile/index.js";
import {
  NotificationPermissionBanner,
  reminderApi,
  ReminderDaysSection,
} from "../../features/reminders/index.js";

const ReminderSettingsScreen = () => {
  const { isReminderEnabled, reminderDays } = useProfile();
  const enableAction = useAction(reminderApi.setRemindersEnabled);

  return (
    <Screen title="Reminders">
      <ScreenScrollView>
        {isReminderEnabled ? <NotificationPermissionBanner /> : null}
        <RowGroup>
          <SwitchRow
            icon="notifications"
            title="Unpaid invoice reminders"
            subtitle="At 9:00 AM on the due date"
            value={isReminderEnabled}
            onChange={enableAction.run}
          />
        </RowGroup>
        {isReminderEnabled ? <ReminderDaysSection reminderDays={reminderDays} /> : null}
        <AppText variant="secondary" color="textMuted">
          Reminders come only to you, and stop once an invoice is paid or void. To message a client,
          open the invoice and tap Send reminder.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

export default ReminderSettingsScreen;
