import { MAX_NOTES_LENGTH } from "../../../../helpers/limits.js";

// group.NAME;parameters:value, where a quoted parameter can hold a colon.
const PROPERTY_PATTERN = /^(?:([\w-]+)\.)?([\w-]+)((?:;(?:[^:"]|"[^"]*")*)?):/;
const QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;
const BINARY_PROPERTY_PATTERN =
  /^(?:PHOTO|LOGO|SOUND|KEY|X-ADDRESSING-GRAMMAR|[^:]*BASE64|[^:]*ENCODING=B)\b/i;
const MAX_PROPERTY_COUNT = 500;
// Quoted-printable spends up to nine characters on one.
const MAX_LINE_LENGTH = 10 * MAX_NOTES_LENGTH;

const unfoldLines = (cardText) => {
  // Version 2.1 folds at a space of the value; later versions add the space.
  const foldLength = /^VERSION:2/im.test(cardText) ? 0 : 1;
  const lines = [];
  let isQuotedPrintable = false;
  let hasSoftBreak = false;
  for (const line of cardText.split("\n")) {
    const isFolded = lines.length > 0 && (line[0] === " " || line[0] === "\t");
    const isContinuation = hasSoftBreak || isFolded;
    if (!isContinuation) isQuotedPrintable = QUOTED_PRINTABLE_PATTERN.test(line);
    const startIndex = isFolded && !hasSoftBreak ? foldLength : 0;
    hasSoftBreak = isQuotedPrintable && line.trimEnd().endsWith("=");
    const text = line.slice(startIndex, hasSoftBreak ? line.lastIndexOf("=") : undefined);
    if (isContinuation) lines.at(-1).push(text);
    else lines.push([text]);
  }
  return lines;
};

const decodeQuotedPrintable = (value, parameters) =>
  value
    .replace(/(?:=[\da-f]{2})+/gi, (escapes) => {
      const bytes = escapes
        .split("=")
        .slice(1)
        .map((hex) => parseInt(hex, 16));
      // Outlook declares a Western code page, which Hermes's TextDecoder lacks.
      return /8859-1|1252/.test(parameters)
        ? bytes.map((byte) => String.fromCharCode(byte)).join("")
        : new TextDecoder().decode(Uint8Array.from(bytes));
    })
    .replace(/\r\n?/g, "\n");

const parseProperty = (line) => {
  const match = PROPERTY_PATTERN.exec(line);
  if (!match) return null;
  const parameters = match[3].toUpperCase();
  const rawValue = line.slice(match[0].length);
  const value = QUOTED_PRINTABLE_PATTERN.test(parameters)
    ? decodeQuotedPrintable(rawValue, parameters)
    : rawValue;
  return { group: match[1]?.toUpperCase(), name: match[2].toUpperCase(), parameters, value };
};

/**
 * Returns `[{ group, name, parameters, value }]` for a vCard of version 2.1, 3 or 4, without its
 * images, or null when it is too large. `name` and `parameters` are in upper case, and `value`
 * still has its backslash escapes.
 */
export const parseVCardProperties = (cardText) => {
  const lines = unfoldLines(cardText)
    .filter(([firstSegment]) => !BINARY_PROPERTY_PATTERN.test(firstSegment))
    .map((segments) => segments.join(""))
    // Some writers do not indent the continuation lines of base64.
    .filter((line) => line.includes(":"));
  if (lines.length > MAX_PROPERTY_COUNT || lines.some((line) => line.length > MAX_LINE_LENGTH))
    return null;
  return lines.map(parseProperty).filter(Boolean);
};

export const unescapeValue = (value) =>
  value
    .replace(/\\([n,;:"\\])/gi, (_, character) =>
      character.toLowerCase() === "n" ? "\n" : character,
    )
    .trim();

/** Splits a structured value, such as N or ADR, at the semicolons that are not escaped. */
export const splitComponents = (value) =>
  `${value} ;`
    .match(/(?:\\[^]|[^;\\])*;/g)
    .map((component) => unescapeValue(component.slice(0, -1)));
