import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Chip, Section, useAction } from "../../../components/index.js";
import { formatCount, joinWithAnd } from "../../../helpers/text.js";
import reminderApi from "../api/reminderApi.js";
import { SUGGESTED_REMINDER_DAYS } from "../constants.js";
import ReminderDaySheet from "./ReminderDaySheet.js";

// "3, 7 and 14 days"
const formatDayList = (days) =>
  joinWithAnd([...days.slice(0, -1), formatCount(days.at(-1), "day")]);

const ReminderDaysSection = ({ reminderDays }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listedDays = [...new Set([...SUGGESTED_REMINDER_DAYS, ...reminderDays])].sort(
    (first, second) => first - second,
  );
  const toggleAction = useAction((services, day) =>
    reminderDays.includes(day)
      ? reminderApi.removeReminderDay(services, day)
      : reminderApi.addReminderDay(services, { day }),
  );

  return (
    <Section
      title="Remind me again after"
      action={{ label: "Add a day", onPress: () => setIsSheetOpen(true) }}
    >
      <Card gap={6}>
        <View style={styles.chips}>
          {listedDays.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              aria-checked={reminderDays.includes(day)}
              isSelected={reminderDays.includes(day)}
              label={formatCount(day, "day")}
              onPress={() => toggleAction.run(day)}
            />
          ))}
        </View>
        <AppText variant="secondary" color="textMuted">
          {reminderDays.length > 0
            ? `You're reminded on the due date, then ${formatDayList(reminderDays)} later.`
            : "You're reminded on the due date only."}
        </AppText>
      </Card>
      {isSheetOpen ? <ReminderDaySheet onClose={() => setIsSheetOpen(false)} /> : null}
    </Section>
  );
};

export default ReminderDaysSection;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
