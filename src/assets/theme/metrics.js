export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 14;
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 48;
export const RADII = { field: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 };
// Bottom padding that lets the last row scroll clear of a floating button.
export const FLOATING_BUTTON_CLEARANCE = 88;
