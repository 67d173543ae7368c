import {
  emitDeviceEvent,
  fillField,
  getRouteName,
  getServices,
  launchApp,
  listOverlayTitles,
  listViews,
  openRoute,
  performAction,
  tapControl,
} from "./appDriver.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, ScrollView, TextInput, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import ROUTES from "../../../src/navigators/routeNames.js";
import { createRouteRecords, ROUTE_CASES } from "./routeCases.js";

const DISCARD_TITLE = "Discard changes?";

let ids;

beforeAll(async () => {
  ids = await createRouteRecords(await getServices());
});
beforeEach(() => launchApp());

const openRouteCase = (routeName) => openRoute(routeName, ROUTE_CASES[routeName].getParams(ids));
const pressBackButton = () => emitDeviceEvent("hardwareBackPress");

// iOS cancels the swipe on a screen with preventNativeDismiss, and reports the attempt.
const swipeBack = () =>
  performAction(() => {
    const [view] = listViews(({ props }) => props.preventNativeDismiss);
    view.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  });

const leaveScreen = Platform.select({ android: pressBackButton, ios: swipeBack });
const closeSheet = Platform.select({ android: pressBackButton, ios: () => tapControl("Close") });
const cancelDiscardPrompt = Platform.select({
  android: pressBackButton,
  ios: () => tapControl("Keep editing"),
});

const openPaymentSheet = async () => {
  await openRouteCase(ROUTES.INVOICE_DETAIL);
  await tapControl("Record payment");
};

const expectDiscardPrompt = async (routeName) => {
  await leaveScreen();
  expect(listOverlayTitles()).toEqual([DISCARD_TITLE]);
  await cancelDiscardPrompt();
  expect(getRouteName()).toBe(routeName);

  await leaveScreen();
  await tapControl("Discard");
  expect(getRouteName()).toBe(ROUTES.TODAY);
};

// Where a case has several controls, each sheet replaces the previous one.
test.each([
  [ROUTES.BUSINESS_PROFILE, [/^State/]],
  [ROUTES.CLIENT_DETAIL, ["More actions"]],
  [ROUTES.JOB_DETAIL, ["More actions"]],
  [ROUTES.JOB_DETAIL, ["Add item"]],
  [ROUTES.JOB_DETAIL, ["More ways to add photos"]],
  [ROUTES.JOB_FORM, [/^Client/]],
  [ROUTES.JOB_FORM, [/^Checklist/]],
  [ROUTES.TEMPLATES, [/House cleaning/]],
  [ROUTES.TEMPLATE_EDITOR, ["Add items"]],
  [ROUTES.PHOTO_PAIR, [/^Caption/]],
  [ROUTES.INVOICE_DETAIL, ["More actions"]],
  [ROUTES.INVOICE_DETAIL, ["Send reminder"]],
  [ROUTES.INVOICE_DETAIL, ["Record payment"]],
  [ROUTES.INVOICE_DETAIL, [/Cash/, /Edit/]],
  [ROUTES.INVOICE_EDITOR, ["Add line"]],
  [ROUTES.INVOICE_EDITOR, ["Saved items"]],
  [ROUTES.ESTIMATE_DETAIL, ["More actions"]],
  [ROUTES.SAVED_ITEMS, ["Add saved item"]],
  [ROUTES.REMINDER_SETTINGS, ["Add a day"]],
  [ROUTES.MILEAGE_RATES, [/Your rate/]],
  [ROUTES.TRIP_FORM, [/^Job/]],
  [ROUTES.EXPENSE_FORM, [/^Category/]],
])("on %s, the sheet behind %p closes and the screen stays", async (routeName, controlNames) => {
  await openRouteCase(routeName);
  for (const controlName of controlNames) await tapControl(controlName);
  expect(listOverlayTitles()).toHaveLength(1);

  await closeSheet();
  expect(listOverlayTitles()).toEqual([]);
  expect(getRouteName()).toBe(routeName);
});

test("an edited sheet asks before it closes", async () => {
  await openPaymentSheet();
  await fillField("Note", "Check 1042");
  await closeSheet();
  expect(listOverlayTitles()).toEqual(["Record payment", DISCARD_TITLE]);
  await cancelDiscardPrompt();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Check 1042");

  await closeSheet();
  await tapControl("Discard");
  expect(listOverlayTitles()).toEqual([]);
});

test("the app can unmount with an open sheet, as when Android destroys its activity", async () => {
  await openRouteCase(ROUTES.JOB_DETAIL);
  await tapControl("More actions");
  expect(() => screen.unmount()).not.toThrow();
});

test.each([
  [ROUTES.BUSINESS_PROFILE, "Business name"],
  [ROUTES.INVOICE_SETTINGS, "Prefix"],
  [ROUTES.CLIENT_FORM, "Name"],
  [ROUTES.TEMPLATE_EDITOR, "Name"],
  [ROUTES.JOB_FORM, "Title"],
  [ROUTES.INVOICE_EDITOR, "Notes"],
  [ROUTES.ESTIMATE_EDITOR, "Notes"],
  [ROUTES.ESTIMATE_SIGNATURE, "Your name"],
  [ROUTES.JOB_SIGN_OFF, "Your name"],
  [ROUTES.TRIP_FORM, "Purpose"],
  [ROUTES.EXPENSE_FORM, "Vendor"],
])("leaving %s asks after %s is edited", async (routeName, label) => {
  await openRouteCase(routeName);
  await fillField(label, "Edited");
  await expectDiscardPrompt(routeName);
});

test("leaving the markup editor asks after a stroke", async () => {
  await openRouteCase(ROUTES.PHOTO_MARKUP);
  await performAction(() => {
    const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
    const [{ handlers }] = gesture.toGestureArray();
    handlers.onTouchesDown({ numberOfTouches: 1, changedTouches: [{ x: 200, y: 300 }] });
    handlers.onUpdate({ x: 350, y: 400 });
    handlers.onFinalize();
  });
  await expectDiscardPrompt(ROUTES.PHOTO_MARKUP);
});

test("a sheet focuses its first field only after it has opened", async () => {
  await openRouteCase(ROUTES.PHOTO_PAIR);
  TextInput.prototype.focus.mockClear();
  await tapControl(/^Caption/);
  expect(screen.UNSAFE_getByType(TextInput).props.autoFocus).toBeUndefined();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test("a sheet scrolls to its focused field when the keyboard shortens it", async () => {
  await openPaymentSheet();
  View.prototype.measureLayout.mockImplementationOnce((view, onSuccess) =>
    onSuccess(0, 300, 358, 48),
  );
  await performAction(() => {
    fireEvent(screen.getByLabelText("Note"), "focus", { nativeEvent: { target: 1 } });
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
    scrollView.props.onLayout({ nativeEvent: { layout: { height: 200 } } });
  });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 176, animated: false });
});
