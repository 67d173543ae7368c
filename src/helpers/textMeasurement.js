import { sumBy } from "./numbers.js";

// Android prints without scripts, and react-native-svg neither wraps nor measures text.
// Advance widths in em, at or slightly above those of the bundled fonts. The first match applies.
const CHARACTER_WIDTHS = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ ijl.,:;'’!|·]/, 0.3],
  [/[Iftr()/-]/, 0.43],
  [/[mwM@%]/, 0.96],
  [/[WÆŒЖШЩЮжшщю]/, 1.06],
  [/\p{Lu}/u, 0.74],
  [/[a-z]/, 0.6],
  // Digits, punctuation, and the Latin, Greek, Cyrillic, Hebrew and Arabic scripts.
  [/[!-\u06ff\u1e00-\u1fff]/, 0.66],
  [/[\u2e80-\ud7af\uff00-\uffef]/, 1],
  [/[\p{L}\p{M}\p{P}]/u, 1],
];
const SYMBOL_WIDTH = 1.4;
const BOLD_WIDTH_RATIO = 1.07;

/** The line height of text that is drawn on an image, in em. */
export const LINE_HEIGHT_RATIO = 1.25;

const widthsByCharacter = new Map();

const getCharacterWidth = (character) => {
  if (!widthsByCharacter.has(character)) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthsByCharacter.set(character, match?.[1] ?? SYMBOL_WIDTH);
  }
  return widthsByCharacter.get(character);
};

const measureWidth = (text) => sumBy(Array.from(text), getCharacterWidth);

const wrapParagraph = (paragraph, maxWidth) => {
  const lines = [""];
  let lineWidth = 0;
  const breakLineBefore = (text) => {
    if (lineWidth === 0 || lineWidth + measureWidth(text) <= maxWidth) return;
    lines.push("");
    lineWidth = 0;
  };
  for (const word of paragraph.split(/[ \t\r]+/).filter(Boolean)) {
    breakLineBefore(` ${word}`);
    // Like `overflow-wrap: break-word`, this splits a word only when it is wider than a line.
    for (const character of lines.at(-1) ? ` ${word}` : word) {
      breakLineBefore(character);
      lines[lines.length - 1] += character;
      lineWidth += getCharacterWidth(character);
    }
  }
  return lines;
};

const getPixelsPerEm = ({ fontSize, isBold }) => fontSize * (isBold ? BOLD_WIDTH_RATIO : 1);

export const estimateTextWidth = (text, textStyle) =>
  measureWidth(text) * getPixelsPerEm(textStyle);

/** Splits `text` into lines that fit `width` pixels. */
export const wrapText = (text, width, textStyle) => {
  const maxWidth = width / getPixelsPerEm(textStyle);
  return text ? text.split("\n").flatMap((paragraph) => wrapParagraph(paragraph, maxWidth)) : [];
};

export const estimateTextHeight = (text, width, textStyle) =>
  wrapText(text, width, textStyle).length * textStyle.lineHeight;
