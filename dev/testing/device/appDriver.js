import "./nativeModules.js";
import { format } from "node:util";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { AppRegistry, AppState, DeviceEventEmitter } from "react-native";
import { openStorage } from "../../../src/database/openStorage.js";
import TabBar from "../../../src/navigators/bottomtabs/TabBar.js";
import deviceServices from "../../../src/services/index.js";
import { toTestInstant } from "../jobFixtures.js";

// FlashList measures through the native renderer.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 800 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 80 }),
  };
});

// The test renderer's views have no native tag, and a sheet warns about its scroll view.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

const VIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
const TAP_EVENT = { nativeEvent: { pageX: 195, pageY: 300 } };
const STEP_MS = 50;
// Together longer than a sheet's animation.
const IDLE_STEP_COUNT = 8;
const MAX_STEP_COUNT = 200;

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
require("../../../index.js");
const Root = registerComponent.mock.calls.find(([name]) => name === "main")[1]();

AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState.${type}`, listener);

const consoleError = jest.spyOn(console, "error");
const measuredViews = new WeakSet();
let commitCount = 0;

// The start of the test job, which is then today's job in every time zone.
jest.useFakeTimers({ now: toTestInstant("13:30"), doNotFake: ["nextTick"] });

afterEach(() => {
  const calls = consoleError.mock.calls.splice(0);
  if (calls.length > 0) throw new Error(`console.error was called: ${format(...calls[0])}`);
});

// The test renderer accepts such text, but a phone does not.
const validateTextParents = (node, parentType) => {
  if (typeof node === "string" && parentType !== "Text") {
    throw new Error(`text (${JSON.stringify(node)}) is a child of ${parentType} instead of Text`);
  }
  node?.children?.forEach((child) => validateTextParents(child, node.type));
};

export const listViews = (predicate) =>
  screen.UNSAFE_root.findAll((view) => typeof view.type === "string" && predicate(view));

const emitLayoutEvents = () => {
  for (const view of listViews(({ props }) => props.onLayout)) {
    if (measuredViews.has(view)) continue;
    measuredViews.add(view);
    view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT }, persist: () => {} });
  }
};

/** Advances fake time until nothing renders any more. Each new view receives one layout event. */
const waitUntilIdle = async () => {
  for (let stepCount = 0, idleCount = 0; idleCount < IDLE_STEP_COUNT; stepCount++) {
    if (stepCount > MAX_STEP_COUNT) throw new Error(`Still rendering after ${stepCount} steps`);
    const previousCommitCount = commitCount;
    await act(async () => {
      if (idleCount === 0) {
        validateTextParents(screen.toJSON());
        emitLayoutEvents();
      }
      await jest.advanceTimersByTimeAsync(STEP_MS);
    });
    idleCount = commitCount === previousCommitCount ? idleCount + 1 : 0;
  }
};

/** Resolves to the app's own `services`. The tests of one file share its database. */
export const getServices = () => openStorage(deviceServices);

/** Mounts the component that index.js registers, as a new Android activity does. */
export const launchApp = async (appState = "active") => {
  AppState.currentState = appState;
  render(
    <Profiler id="app" onRender={() => commitCount++}>
      <Root />
    </Profiler>,
  );
  await waitUntilIdle();
};

const getTabNavigation = () => screen.UNSAFE_getByType(TabBar).props.navigation;

export const getRouteName = () => {
  const { routes, index } = getTabNavigation().getState();
  const stackRoutes = getTabNavigation().getParent().getState().routes;
  return (stackRoutes.length > 1 ? stackRoutes.at(-1) : routes[index]).name;
};

/** Runs `action`, then lets the app finish reacting to it. */
export const performAction = async (action) => {
  await act(async () => {
    action();
  });
  await waitUntilIdle();
};

export const openRoute = (routeName, params) =>
  performAction(() => getTabNavigation().navigate(routeName, params));

export const emitDeviceEvent = (eventName, payload) =>
  performAction(() => DeviceEventEmitter.emit(eventName, payload));

export const setAppState = (appState) => {
  AppState.currentState = appState;
  return emitDeviceEvent("appState.change", appState);
};

/** Taps the first control whose accessible name matches `name`. */
export const tapControl = (name, role = "button") =>
  performAction(() => fireEvent.press(screen.getAllByRole(role, { name })[0], TAP_EVENT));

export const fillField = (label, text) =>
  performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** The titles of the open sheets and dialogs, from the bottom one to the top one. */
export const listOverlayTitles = () =>
  listViews(({ props }) => props.role === "dialog").map(({ props }) => props["aria-label"]);
