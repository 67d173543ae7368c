/** These colors are saved into the photo, so they do not follow the theme. */
export const ANNOTATION_COLORS = {
  red: { label: "Red", fill: "#FF3B30", textFill: "#FFFFFF" },
  yellow: { label: "Yellow", fill: "#FFD60A", textFill: "#1A1D26" },
  blue: { label: "Blue", fill: "#0052FF", textFill: "#FFFFFF" },
  white: { label: "White", fill: "#FFFFFF", textFill: "#1A1D26" },
};

export const BLUR_COVER_COLOR = "#8E8E93";

/** By the annotation type that each tool draws. `zoom` draws nothing. */
export const MARKUP_TOOLS = {
  arrow: { label: "Arrow", icon: "arrow-forward", hint: "Drag toward what you're pointing at." },
  circle: {
    label: "Circle",
    icon: "ellipse-outline",
    hint: "Drag across what you want to circle.",
  },
  blur: { label: "Blur", icon: "water-outline", hint: "Paint over what you want to hide." },
  text: { label: "Text", icon: "text", hint: "Tap where the text goes." },
  zoom: {
    label: "Zoom",
    icon: "search-outline",
    hint: "Tap to zoom in or out. Drag to look around.",
  },
};

export const MAX_ANNOTATION_COUNT = 200;
export const MAX_STROKE_POINT_COUNT = 5_000;
export const MAX_ANNOTATION_TEXT_LENGTH = 80;
