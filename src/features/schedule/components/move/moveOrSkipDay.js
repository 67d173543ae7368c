import { useState } from "react";
import { View } from "react-native";
import {
  ButtonPair,
  CheckboxRow,
  Chip,
  confirmAction,
  openOverlay,
  pickDate,
  Sheet,
  useAction,
} from "../../../../components/index.js";
import {
  addDays,
  formatRelativeDate,
  formatTime,
  formatWeekdayDate,
  getMaxDate,
} from "../../../../helpers/dates.js";
import { formatCount, joinDetails } from "../../../../helpers/text.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import { formatJobTitle } from "../../../jobs/index.js";
import { getEntryTarget } from "../../../recurrence/lib/entries.js";
import { toInstantRange } from "../../../recurrence/lib/jobTimes.js";
import batchBookingApi from "../../api/batchBookingApi.js";
import { getMovedTimes } from "../../lib/moveSchema.js";
import ChipField from "../form/ChipField.js";
import ConflictWarnings from "../form/ConflictWarnings.js";
import showClientMessages from "./showClientMessages.js";

const SUGGESTED_DATE_COUNT = 7;

const NewDateField = ({ firstDate, value, onChange }) => {
  const today = useToday();
  const dates = Array.from({ length: SUGGESTED_DATE_COUNT }, (_, index) =>
    addDays(firstDate, index),
  );
  return (
    <ChipField label="Move to, at the same times">
      {[...new Set([...dates, value])].map((date) => (
        <Chip
          key={date}
          aria-pressed={date === value}
          label={formatWeekdayDate(date, today)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      <Chip
        label="Another day"
        onPress={async () => onChange((await pickDate("Move to", value)) ?? value)}
      />
    </ChipField>
  );
};

const DaySheet = ({ date, entries, onClose }) => {
  const today = useToday();
  const firstDate = getMaxDate(addDays(date, 1), today);
  const [newDate, setNewDate] = useState(firstDate);
  // Moving a blocked occurrence would need the job quota, and so reject the whole move.
  const [selectedEntries, setSelectedEntries] = useState(
    entries.filter(({ status }) => status !== "blocked"),
  );
  const targets = selectedEntries.map(getEntryTarget);
  const localTimes = selectedEntries.map((entry) => getMovedTimes(entry, { date: newDate }));
  const countText = formatCount(targets.length, "job");
  const isDisabled = targets.length === 0;

  const toggleEntry = (toggledEntry) =>
    setSelectedEntries(
      entries.filter((entry) => selectedEntries.includes(entry) !== (entry === toggledEntry)),
    );

  const moveAction = useAction(async (services) => {
    await batchBookingApi.moveBookings(services, targets, { date: newDate });
    const movedEntries = selectedEntries.map((entry, index) => ({
      ...entry,
      ...toInstantRange(localTimes[index]),
    }));
    onClose({ title: `${countText} moved`, entries: movedEntries, messageType: "moved" });
  });

  const skipAction = useAction(async (services) => {
    const isConfirmed = await confirmAction({
      title: `Skip ${countText}?`,
      message: "Skipped jobs stay on your schedule as cancelled, and you can restore them.",
      confirmLabel: `Skip ${countText}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await batchBookingApi.skipBookings(services, targets);
    onClose({ title: `${countText} skipped`, entries: selectedEntries, messageType: "skipped" });
  });

  return (
    <Sheet
      title="Move or skip day"
      subtitle={formatRelativeDate(date, today)}
      icon="rainy"
      footer={
        <ButtonPair
          secondary={{ label: "Skip", isDisabled, onPress: skipAction.run }}
          primary={{
            label: `Move ${countText}`,
            isDisabled: isDisabled || newDate === date,
            isPending: moveAction.isPending,
            onPress: moveAction.run,
          }}
        />
      }
      onClose={onClose}
    >
      <View>
        {entries.map((entry) => (
          <CheckboxRow
            key={entry.id}
            title={formatJobTitle(entry)}
            subtitle={joinDetails(
              formatTime(entry.startAt),
              entry.clientName,
              entry.status === "blocked" && "Locked",
            )}
            isChecked={selectedEntries.includes(entry)}
            onPress={() => toggleEntry(entry)}
          />
        ))}
      </View>
      <NewDateField firstDate={firstDate} value={newDate} onChange={setNewDate} />
      <ConflictWarnings
        localTimes={localTimes}
        exclusions={{ targets }}
        isPaused={moveAction.isPending}
      />
    </Sheet>
  );
};

/** Moves or skips those of `entries` that the user keeps selected, then lists their clients. */
const moveOrSkipDay = async (date, entries) => {
  const result = await openOverlay((close) => (
    <DaySheet date={date} entries={entries} onClose={close} />
  ));
  if (result) await showClientMessages(result);
};

export default moveOrSkipDay;
