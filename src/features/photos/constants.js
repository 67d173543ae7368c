export const PHOTO_ROLE_LABELS = { before: "Before", after: "After", extra: "Extra" };

export const PAIR_ROLES = ["before", "after"];
