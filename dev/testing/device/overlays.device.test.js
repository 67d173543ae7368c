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
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform, ScrollView, TextInput, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import invoiceApi from "../../../src/features/invoices/api/invoiceApi.js";
import planApi from "../../../src/features/plan/api/planApi.js";
import ROUTES from "../../../src/routes/routeNames.js";
import { createSignedTestEstimate } from "../estimateFixtures.js";
import { writePickedFile } from "../imageFixtures.js";
import { createIssuedTestInvoice } from "../invoiceFixtures.js";
import nativeModules from "./nativeModules.js";
import { createRouteRecords, ROUTE_CASES } from "./routeCases.js";

const DISCARD_TITLE = "Discard changes?";

let services;
let ids;

beforeAll(async () => {
  services = await getServices();
  ids = await createRouteRecords(services);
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

const touchMarkupCanvas = (startPoint, ...points) =>
  performAction(() => {
    const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
    const [{ handlers }] = gesture.toGestureArray();
    handlers.onTouchesDown({ numberOfTouches: 1, changedTouches: [startPoint] });
    points.forEach((point) => handlers.onUpdate(point));
    handlers.onFinalize();
  });

const setPlan = (plan) => {
  nativeModules.StoreBilling.setPlan(plan);
  return performAction(() => planApi.refreshEntitlement(services));
};

const expectOnlySheetToClose = async (routeName, expectedTitle = expect.any(String)) => {
  expect(listOverlayTitles()).toEqual([expectedTitle]);
  await closeSheet();
  expect(listOverlayTitles()).toEqual([]);
  expect(getRouteName()).toBe(routeName);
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
  [ROUTES.JOB_DETAIL, ["Add photos"]],
  [ROUTES.JOB_DETAIL, ["Report a problem"]],
  [ROUTES.JOB_DETAIL, [/^Options for/, "Couldn't do"]],
  [ROUTES.JOB_FORM, [/^Client/]],
  [ROUTES.JOB_FORM, [/^Checklist/]],
  [ROUTES.TEMPLATES, [/House cleaning/]],
  [ROUTES.TEMPLATE_EDITOR, ["Add items"]],
  [ROUTES.PHOTO_PAIR, [/^Caption/]],
  [ROUTES.INVOICE_DETAIL, ["More actions"]],
  [ROUTES.INVOICE_DETAIL, ["Send reminder"]],
  [ROUTES.INVOICE_DETAIL, ["Record payment"]],
  [ROUTES.PAYMENT_DETAIL, ["Edit payment"]],
  [ROUTES.PAYMENT_DETAIL, ["Mark as returned"]],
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
  await expectOnlySheetToClose(routeName);
});

describe("on the free plan", () => {
  beforeEach(() => setPlan("free"));
  afterEach(() => setPlan("lifetime"));

  test("the upgrade sheet closes before the sheet under it", async () => {
    await openRouteCase(ROUTES.INVOICE_EDITOR);
    await tapControl(/^Saved items/);
    await tapControl("See Pro");
    expect(listOverlayTitles()).toEqual(["Saved items", "Upgrade to Pro"]);
    await closeSheet();
    await expectOnlySheetToClose(ROUTES.INVOICE_EDITOR, "Saved items");
  });
});

test("the deposit sheet closes and the screen stays", async () => {
  const input = { clientId: ids.clientId, depositType: "pct", depositValue: 25 };
  const estimateId = await act(() => createSignedTestEstimate(services, input));
  await openRoute(ROUTES.ESTIMATE_DETAIL, { estimateId });
  await tapControl("Record deposit");
  await expectOnlySheetToClose(ROUTES.ESTIMATE_DETAIL, "Record deposit");
});

test("the markup text sheet closes and the screen stays", async () => {
  await openRouteCase(ROUTES.PHOTO_MARKUP);
  await tapControl("Text", "radio");
  await touchMarkupCanvas({ x: 300, y: 380 });
  await expectOnlySheetToClose(ROUTES.PHOTO_MARKUP, "Text on the photo");
});

test("the payment sheet has the balance of an edit that its screen has not loaded yet", async () => {
  const invoiceId = await act(() => createIssuedTestInvoice(services, { clientId: ids.clientId }));
  await openRoute(ROUTES.INVOICE_DETAIL, { invoiceId });
  await Promise.all([
    invoiceApi.updateInvoice(services, invoiceId, { tipCents: 2500 }),
    tapControl("Record payment"),
  ]);
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("225.00");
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
  if (screen.queryByText("Continue to sign")) await tapControl("Continue to sign");
  await fillField(label, "Edited");
  await expectDiscardPrompt(routeName);
});

test("leaving the markup editor asks after a stroke", async () => {
  await openRouteCase(ROUTES.PHOTO_MARKUP);
  await touchMarkupCanvas({ x: 200, y: 300 }, { x: 350, y: 400 });
  await expectDiscardPrompt(ROUTES.PHOTO_MARKUP);
});

test("leaving the client import review asks after a client is deselected", async () => {
  const uri = await writePickedFile(services, Buffer.from("Name,Phone\nAda Park,555-010-0177\n"));
  nativeModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri, name: "clients.csv" }],
  });
  await openRouteCase(ROUTES.CLIENT_IMPORT);
  await tapControl("Choose file");
  await tapControl(/Ada Park/, "checkbox");
  await expectDiscardPrompt(ROUTES.CLIENT_IMPORT);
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
