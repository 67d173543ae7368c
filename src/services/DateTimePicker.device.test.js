import "../../dev/testing/device/nativeModules.js";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Button, NativeModules, Platform } from "react-native";
import DateTimePicker from "./DateTimePicker.js";

const INITIAL_INSTANT = 1_799_343_000_000;
const CHOSEN_INSTANT = INITIAL_INSTANT + 3_600_000;

const renderContainer = (picker, confirmValue) => (
  <>
    {picker}
    <Button title="Done" onPress={confirmValue} />
  </>
);

const confirmIosValue = () => {
  const picker = screen.UNSAFE_getByType("RNDateTimePicker");
  act(() => picker.props.onChange({ nativeEvent: { timestamp: CHOSEN_INSTANT } }));
  fireEvent.press(screen.getByText("Done"));
};

test.each([
  ["date", NativeModules.RNCDatePicker],
  ["time", NativeModules.RNCTimePicker],
])("reports the chosen %s once, although onClose changes identity", async (mode, androidDialog) => {
  const onClose = jest.fn();
  const createElement = () => (
    <DateTimePicker
      {...{ mode, renderContainer }}
      initialInstant={INITIAL_INSTANT}
      onClose={(instant) => onClose(instant)}
    />
  );
  androidDialog.open.mockResolvedValue({ action: `${mode}SetAction`, timestamp: CHOSEN_INSTANT });

  render(createElement());
  await act(async () => screen.rerender(createElement()));
  if (Platform.OS === "ios") confirmIosValue();
  expect(onClose.mock.calls).toEqual([[CHOSEN_INSTANT]]);
});

test("reports a dismissed Android dialog as null, and leaves cancelling to iOS's container", async () => {
  const onClose = jest.fn();
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: "dismissedAction" });
  render(
    <DateTimePicker
      mode="date"
      initialInstant={INITIAL_INSTANT}
      {...{ onClose, renderContainer }}
    />,
  );
  await act(() => new Promise(setImmediate));
  expect(onClose.mock.calls).toEqual(Platform.select({ android: [[null]], ios: [] }));
});
