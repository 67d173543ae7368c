import { formatLongDate } from "../../../../helpers/dates.js";
import { joinDetails } from "../../../../helpers/text.js";
import { formatPortionLabel } from "../../../pricing/lib/totalRows.js";
import { buildClientFact, buildSignatureSection } from "./formatting.js";
import {
  buildAmountFact,
  buildAmountRow,
  buildLinesSection,
  buildTotalRows,
} from "./pricedContent.js";

const SIGNATURE_HEADING = "Acceptance";
const ACCEPTED_STAMP = { label: "Accepted", tone: "success" };
// A draft has no stamp: it is the copy that the owner sends to the client.
const STAMPS = {
  accepted: ACCEPTED_STAMP,
  converted: ACCEPTED_STAMP,
  declined: { label: "Declined", tone: "danger" },
};

const buildDepositRows = (estimate) => {
  const { depositCents, depositType, depositValue, totalCents } = estimate;
  if (depositCents === 0) return [];
  const label = formatPortionLabel("Deposit", depositType, depositValue);
  return [
    buildAmountRow(estimate, label, depositCents),
    buildAmountRow(estimate, "Remaining after deposit", totalCents - depositCents),
  ];
};

const buildAcceptanceSection = (estimate) =>
  estimate.signatureFile
    ? buildSignatureSection(SIGNATURE_HEADING, estimate)
    : {
        type: "signature",
        heading: SIGNATURE_HEADING,
        detail: "Sign and date here to accept this estimate.",
      };

const buildEstimateContent = (estimate) => {
  const { number, parties, status } = estimate;
  const totalRows = buildTotalRows(estimate);
  const highlight = totalRows.at(-1);
  const depositRows = buildDepositRows(estimate);

  return {
    name: joinDetails("Estimate", number, parties.client.name),
    title: "Estimate",
    subtitle: number,
    stamp: STAMPS[status] ?? null,
    business: parties.business,
    logoFile: estimate.logoFile,
    facts: [
      buildClientFact("Prepared for", parties.client),
      { label: "Date", value: formatLongDate(estimate.createdAt) },
      estimate.depositCents > 0 && buildAmountFact(estimate, "Deposit", estimate.depositCents),
      buildAmountFact(estimate, "Total", estimate.totalCents),
    ].filter(Boolean),
    sections: [
      buildLinesSection(estimate),
      { type: "totals", rows: totalRows.slice(0, -1), highlight, trailingRows: depositRows },
      { type: "text", heading: "Notes", text: estimate.notes },
      status !== "declined" && buildAcceptanceSection(estimate),
    ].filter(Boolean),
  };
};

export default buildEstimateContent;
