export const MAX_MESSAGE_LENGTH = 1_000;

export const PLACEHOLDER_NAMES = ["client", "business", "job", "when"];

/** `statuses` are those of the jobs whose menu offers the message. */
export const MESSAGE_TYPES = {
  onMyWay: {
    label: "On my way",
    icon: "car",
    statuses: ["scheduled", "in_progress"],
    template: "Hi, it's {business}. On my way!",
  },
  runningLate: {
    label: "Running late",
    icon: "time",
    statuses: ["scheduled", "in_progress"],
    template: "Hi, it's {business}. I'm running about 15 minutes late. Sorry, and see you soon!",
  },
  confirm: {
    label: "Confirm",
    icon: "calendar",
    statuses: ["scheduled"],
    template: "Hi, it's {business}. You're booked for {job} on {when}. Does that still work?",
  },
  moved: {
    label: "Moved",
    icon: "swap-horizontal",
    statuses: ["scheduled"],
    template:
      "Hi, it's {business}. I've moved your {job} to {when}. Let me know if that doesn't work.",
  },
  skipped: {
    label: "Can't come",
    icon: "close-circle",
    statuses: ["cancelled"],
    template: "Hi, it's {business}. I can't make your {job} on {when}. Sorry about that!",
  },
  done: {
    label: "Done",
    icon: "checkmark-circle",
    statuses: ["in_progress", "completed"],
    template: "Hi, it's {business}. Your {job} is done. Thank you!",
  },
};
