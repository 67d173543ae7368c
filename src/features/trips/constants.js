/** Android shows it for as long as a trip records. */
export const RECORDING_NOTIFICATION = {
  title: "Recording your trip",
  body: "Open Doneslip and tap Stop when you arrive.",
};

export const DISTANCE_UNITS = {
  mile: {
    label: "Miles",
    name: "mile",
    pluralName: "miles",
    symbol: "mi",
    suffixPattern: /mi(les?)?\s*$/i,
    unitsPerMile: 1,
  },
  kilometer: {
    label: "Kilometres",
    name: "kilometre",
    pluralName: "kilometres",
    symbol: "km",
    suffixPattern: /km\s*$/i,
    unitsPerMile: 1.609344,
  },
};

/** Every other tax region uses kilometres. */
export const MILE_COUNTRY_CODES = ["US", "GB"];

export const NO_RATE_STATUS = { label: "No rate", tone: "warning" };

export const SUPPLIES_PURPOSE = "Pick up supplies";
const ERRAND_PURPOSES = [SUPPLIES_PURPOSE, "Give an estimate"];
export const COMMON_PURPOSES = ["Drive to a job", ...ERRAND_PURPOSES];
export const RETURN_PURPOSE = "Drive back from a job";
/** A trip with one of these can belong to a job without being the drive to it. */
export const INDIRECT_PURPOSES = [RETURN_PURPOSE, ...ERRAND_PURPOSES];

/** `needsSettings` marks a status that the user can fix only in the phone's settings. */
export const RECORDING_STATUS_CONFIG = {
  recording: { label: "Recording trip", tone: "success", icon: "navigate" },
  searching: {
    label: "Finding GPS",
    tone: "info",
    icon: "locate",
    message: "Counting starts as soon as your phone knows where it is.",
  },
  weak: {
    label: "Weak GPS signal",
    tone: "warning",
    icon: "warning",
    message: "Nothing is counted right now. You can correct the distance when you stop.",
  },
  approximate: {
    label: "Approximate location",
    tone: "warning",
    icon: "warning",
    message: "The distance can't be measured. Turn on Precise Location for Doneslip.",
    needsSettings: true,
  },
  denied: {
    label: "Location is off for Doneslip",
    tone: "danger",
    icon: "location-outline",
    message: "To measure your drives, allow location while using the app.",
    needsSettings: true,
  },
  disabled: {
    label: "Location is off on this phone",
    tone: "danger",
    icon: "location-outline",
    message: "To measure your drives, turn on Location in your phone's settings.",
    needsSettings: true,
  },
  interrupted: {
    label: "Trip interrupted",
    tone: "warning",
    icon: "pause-circle",
    message:
      "Doneslip was closed, and the distance so far is safe. If you resume, the part it missed counts as a straight line.",
    prompt: "Tap to resume or finish it",
  },
  expired: {
    label: "Trip interrupted",
    tone: "warning",
    icon: "pause-circle",
    message:
      "Doneslip was closed too long ago to go on with this trip. The distance so far is safe.",
    prompt: "Tap to finish it",
  },
  stopped: {
    label: "Trip not saved yet",
    tone: "warning",
    icon: "flag",
    prompt: "Tap to finish it",
  },
};

/** Dollars per mile by effective date. A year that is listed must start with January 1. */
export const IRS_MILEAGE_RATES = {
  "2020-01-01": 0.575,
  "2021-01-01": 0.56,
  "2022-01-01": 0.585,
  "2022-07-01": 0.625,
  "2023-01-01": 0.655,
  "2024-01-01": 0.67,
  "2025-01-01": 0.7,
  "2026-01-01": 0.725,
  "2026-07-01": 0.76,
};
