import { formatLongDate } from "../../../../helpers/dates.js";
import { PHOTO_ROLE_LABELS } from "../../../photos/constants.js";
import { buildClientFact } from "./formatting.js";

const CHECKLIST_ITEM_COUNT = 4;

const buildPhoto = (role) => ({
  width: 4,
  height: 3,
  role,
  label: PHOTO_ROLE_LABELS[role],
  time: "Date and time",
  caption: "Your caption",
  placeholder: `Your ${role} photo`,
});

/** A job report under the real letterhead, with wording in place of a job. It shows a theme. */
const buildPlaceholderContent = (profile, now) => ({
  name: "Job report",
  title: "Job report",
  subtitle: formatLongDate(now),
  business: profile,
  logoFile: profile.logoFile,
  facts: [
    buildClientFact("Prepared for", { name: "Client name", address: "Job address" }),
    { label: "Job", value: "Job title", detail: "Time completed" },
    { label: "Work done", value: "Items checked", detail: "Photos taken" },
  ],
  sections: [
    {
      type: "checklist",
      heading: "Checklist",
      items: Array.from({ length: CHECKLIST_ITEM_COUNT }, (_, index) => ({
        text: `Checklist item ${index + 1}`,
        isDone: true,
      })),
    },
    {
      type: "text",
      heading: "Notes",
      text: "Your job notes go here. Estimates and invoices use the same theme.",
    },
    { type: "pairs", heading: "Before and after", pairs: [["before", "after"].map(buildPhoto)] },
  ],
});

export default buildPlaceholderContent;
