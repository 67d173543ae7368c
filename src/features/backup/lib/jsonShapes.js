// What each JSON column must hold for its readers to work. A shape is a key of SCALAR_RULES
// (columnRules.js), a Set of the allowed strings, `[itemShape]`, or an object of shapes. A key that
// ends in "?" may be absent or null, and an object may have further keys. Input schemas are too
// strict for this: a stored row stays valid when a limit or a form changes.
import { CURRENCIES } from "../../../helpers/currencies.js";
import { ANNOTATION_COLORS } from "../../markup/constants.js";
import { TAX_REGIONS } from "../../profile/lib/taxRegions.js";

export const CURRENCY = new Set(Object.keys(CURRENCIES));
export const COUNTRY_CODE = new Set(Object.keys(TAX_REGIONS));

const LINES = [
  {
    description: "text",
    unitPriceCents: "number",
    "qty?": "number",
    "durationMinutes?": "number",
    "unit?": "text",
    "source?": { "timeEntryIds?": ["text"], "expenseIds?": ["text"] },
  },
];

const CONTACT = { name: "text", "phone?": "text", "email?": "text", "address?": "text" };

const PARTIES = {
  business: { ...CONTACT, brandColor: "color", currency: CURRENCY, countryCode: COUNTRY_CODE },
  client: CONTACT,
};

const CHECKLIST_ITEMS = [{ text: "text", "heading?": "text" }];

const JOB_FIELDS = {
  "title?": "text",
  "address?": "text",
  "priceCents?": "number",
  "hourlyRateCents?": "positiveInteger",
  "startMinute?": "number",
  "endMinute?": "number",
  "endDayOffset?": "number",
};

const PATTERN = {
  rule: new Set(["weekly", "nweekly", "monthly"]),
  interval: "positiveInteger",
  startDate: "date",
  "weekdays?": ["number"],
  "weekOfMonth?": "number",
  "monthDay?": "positiveInteger",
};

const ANNOTATION = {
  type: new Set(["arrow", "circle", "blur", "text"]),
  points: [["number"]],
  "color?": new Set(Object.keys(ANNOTATION_COLORS)),
  "text?": "text",
  "zoom?": "number",
};

const JSON_SHAPES = {
  "businessProfile.messageTemplatesJson": {},
  "businessProfile.reminderDaysJson": ["number"],
  "calendarFeeds.kindChoicesJson": {},
  "checklistTemplates.itemsJson": CHECKLIST_ITEMS,
  "clients.closeoutChoicesJson": {},
  "estimates.linesJson": LINES,
  "estimates.partiesJson": PARTIES,
  "invoices.linesJson": LINES,
  "invoices.partiesJson": PARTIES,
  "jobSignOffs.contentJson": {
    checklist: [["any"]],
    notes: ["text"],
    problems: [["any"]],
    photos: [["any"]],
  },
  "photos.annotationsJson": [ANNOTATION],
  "recurrenceRevisions.changesJson": {
    ...JOB_FIELDS,
    "checklistItems?": CHECKLIST_ITEMS,
    "pattern?": PATTERN,
  },
  "taxExports.figuresJson": {},
  "timeOffPeriods.notifiedKeysJson": ["text"],

  // Columns of version 1 only.
  "recurrences.excludedDatesJson": ["date"],
  "recurrences.jobTemplateJson": {
    ...JOB_FIELDS,
    title: "text",
    startMinute: "number",
    endMinute: "number",
  },
};

export default JSON_SHAPES;
