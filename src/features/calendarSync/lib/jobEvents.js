import { joinDetails } from "../../../helpers/text.js";
import { EVENT_NOTES } from "../constants.js";

const COMPARED_FIELDS = ["title", "location", "startAt", "endAt"];

// iOS stores whole seconds, so an event with milliseconds would never compare as equal.
const truncateToSecond = (instant) => instant - (instant % 1000);

/** A calendar can be shared or uploaded, so the event has no notes, phone number or price. */
export const buildJobEvent = ({ title, propertyName, clientName, address, startAt, endAt }) => ({
  title: joinDetails(title, propertyName, clientName),
  location: address ?? "",
  notes: EVENT_NOTES,
  startAt: truncateToSecond(startAt),
  endAt: truncateToSecond(endAt),
});

export const isJobEvent = (event) => event.notes.includes(EVENT_NOTES);

export const areEventsEqual = (first, second) =>
  COMPARED_FIELDS.every((field) => first[field] === second[field]);
