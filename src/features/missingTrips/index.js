export { COMMUTE_QUESTION, default as CommuteQuestion } from "./components/CommuteQuestion.js";
export { default as LegList } from "./components/LegList.js";
export { default as MissingTripSettings } from "./components/MissingTripSettings.js";
export { default as MissingTripsNotice } from "./components/MissingTripsNotice.js";
export { default as MissingTripsRow } from "./components/MissingTripsRow.js";
export { default as useMissingLegs } from "./hooks/useMissingLegs.js";
export { default as useMissingTripMenu } from "./hooks/useMissingTripMenu.js";
