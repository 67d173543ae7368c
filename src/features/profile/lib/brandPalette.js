// Above the 4.5 of WCAG AA, so that the text also passes on the themes' tinted panels.
const MIN_TEXT_CONTRAST = 5.3;
const MIN_FILL_CONTRAST = 4.5;
const DARKENING_FACTOR = 0.95;
const TINT_OPACITY = 0.08;

// Only numbers reach the style sheet, whatever a restored backup holds in `hexColor`.
const parseChannels = (hexColor) =>
  [1, 3, 5].map((index) => Math.abs(parseInt(hexColor.slice(index, index + 2), 16)) || 0);

const formatColor = (channels) =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, "0")).join("")}`;

const computeContrastWithWhite = (channels) => {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
};

/** `onFill` is readable on `fill`, and `text` is readable on white paper and on `tint`. */
const buildBrandPalette = (brandColor) => {
  const channels = parseChannels(brandColor);
  let textChannels = channels;
  while (computeContrastWithWhite(textChannels) < MIN_TEXT_CONTRAST) {
    textChannels = textChannels.map((channel) => Math.floor(channel * DARKENING_FACTOR));
  }
  return {
    fill: formatColor(channels),
    onFill: computeContrastWithWhite(channels) >= MIN_FILL_CONTRAST ? "#ffffff" : "#000000",
    text: formatColor(textChannels),
    tint: formatColor(channels.map((channel) => 255 - (255 - channel) * TINT_OPACITY)),
  };
};

export default buildBrandPalette;
