import { sumBy } from "../../../helpers/numbers.js";

export const LINE_HEIGHT_RATIO = 1.25;

// react-native-svg neither wraps text nor measures it before drawing. These approximate the
// advances of Inter Bold, in ems; the first match applies.
const CHARACTER_WIDTHS = [
  [/[\p{M}\u200d]/u, 0],
  [/[ iIjl]/, 0.27],
  [/[.,:;'’!|()frt1/-]/, 0.39],
  [/[mwMW@%]/, 0.97],
  [/\p{Lu}/u, 0.72],
  [/[a-z]/, 0.6],
  [/[\u0021-\u10ff]/, 0.67],
  [/[\u1100-\uffff]/u, 1],
  [/./su, 1.3],
];

export const estimateTextWidth = (text, fontSize) =>
  fontSize *
  sumBy(
    Array.from(text),
    (character) => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))[1],
  );

/** Splits `text` into lines within `maxWidth`: at spaces, or inside a word that fits no line. */
export const wrapText = (text, fontSize, maxWidth) => {
  const isWithinWidth = (line) => estimateTextWidth(line, fontSize) <= maxWidth;
  const lines = [];
  const appendSegment = (segment, separator) => {
    const joinedLine = `${lines.at(-1)}${separator}${segment}`;
    if (lines.length > 0 && isWithinWidth(joinedLine)) lines[lines.length - 1] = joinedLine;
    else lines.push(segment);
  };
  for (const word of text.trim().split(/\s+/)) {
    const segments = isWithinWidth(word) ? [word] : Array.from(word);
    segments.forEach((segment, index) => appendSegment(segment, index === 0 ? " " : ""));
  }
  return lines;
};
