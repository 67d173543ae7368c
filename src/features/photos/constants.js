export const PHOTO_ROLE_LABELS = { before: "Before", after: "After", extra: "Extra" };

export const PAIR_ROLES = ["before", "after"];

export const OPPOSITE_ROLES = { before: "after", after: "before" };

export const EXTRAS_PER_ROW = 3;

export const MISSING_PHOTO_MESSAGE = "Photo missing";

export const MAX_ZOOM_LEVEL = 4;
