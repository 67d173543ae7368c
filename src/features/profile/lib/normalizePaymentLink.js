const CASHTAG_PATTERN = /^\$[a-z][\w-]*$/i;
// The host is ASCII and has no user name, so "paypal.com@evil.example" cannot pass for PayPal.
const LINK_PATTERN =
  /^(?:https?:\/\/)?((?:[a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+(?::\d{1,5})?)([/?#][^\s"<>\\`\p{C}]*)?$/iu;

/** Returns the https URL for a typed link such as "venmo.com/u/ana", or null when there is none. */
const normalizePaymentLink = (text) => {
  if (CASHTAG_PATTERN.test(text)) return `https://cash.app/${text}`;
  const match = LINK_PATTERN.exec(text);
  return match && `https://${match[1].toLowerCase()}${match[2] ?? ""}`;
};

export default normalizePaymentLink;
