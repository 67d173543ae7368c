import { toSingleLine } from "../../../helpers/text.js";
import { extractDigits, findPhoneNumbers, getDialString } from "./phoneNumbers.js";

const KEYPAD_DIGITS = "22233344455566677778889999";

// Android's geo: query reads text in parentheses as a label, and encodeURIComponent leaves them.
const encodeText = (text) => encodeURIComponent(text).replace(/\(/g, "%28").replace(/\)/g, "%29");

// "1-800-GOT-JUNK": capitals attached to a number that is incomplete without them.
const replaceKeypadLetters = (phone) => {
  if (!/^\+?1?[ (.-]*\d{3}[ ).-]*(?:\d{3}[.-])?[A-Z\d]*[A-Z]{2}[A-Z\d-]*$/.test(phone))
    return phone;
  return phone.replace(/[A-Z]/g, (letter) => KEYPAD_DIGITS[letter.charCodeAt(0) - 65]);
};

const parseDialTarget = (phone, countryCode) => {
  const text = extractDigits(phone).length < 10 ? replaceKeypadLetters(phone) : phone;
  const [{ number, extension }] = findPhoneNumbers(text, countryCode);
  return { dialString: getDialString(number, countryCode), extension };
};

/** Dials the first number in `phone`. A comma makes both dialers pause before the extension. */
export const buildCallUrl = (phone, countryCode) => {
  const { dialString, extension } = parseDialTarget(phone, countryCode);
  return `tel:${dialString}${extension ? `,${extension}` : ""}`;
};

export const buildTextMessageUrl = (platform, phone, body, countryCode) => {
  const query = body ? `${platform === "ios" ? "&" : "?"}body=${encodeText(body)}` : "";
  return `sms:${parseDialTarget(phone, countryCode).dialString}${query}`;
};

export const buildEmailUrl = (email, { subject, body } = {}) => {
  // RFC 6068 requires CRLF line breaks in the body.
  const query = Object.entries({ subject, body: body?.replace(/\r?\n/g, "\r\n") })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeText(value)}`)
    .join("&");
  return `mailto:${encodeText(email).replace("%40", "@")}${query ? `?${query}` : ""}`;
};

export const buildDirectionsUrl = (platform, address) => {
  const destination = encodeText(toSingleLine(address));
  return platform === "ios" ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
};
