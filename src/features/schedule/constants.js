export const HOUR_HEIGHT = 52;
export const HOUR_LABEL_WIDTH = 38;
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** A shorter job is drawn this long, which makes its block a 44 px touch target. */
export const MIN_BLOCK_MINUTES = 54;

export const VIEW_OPTIONS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
];
