import { formatLongDateTime } from "../../../../helpers/dates.js";
import { splitAddressLines } from "../../../../helpers/text.js";

const MAX_ADDRESS_LINE_COUNT = 4;

/** `widthRatio` gives the name more width than the dates and amounts beside it. */
export const buildClientFact = (label, { name, address }) => {
  const lines = splitAddressLines(address ?? "");
  const detail = lines.join(lines.length > MAX_ADDRESS_LINE_COUNT ? ", " : "\n");
  return { label, value: name, detail, widthRatio: 1.4 };
};

export const buildSignatureSection = (heading, { signatureFile, signerName, signedAt }) => ({
  type: "signature",
  heading,
  file: signatureFile,
  signerName,
  detail: `Signed ${formatLongDateTime(signedAt)}`,
});
