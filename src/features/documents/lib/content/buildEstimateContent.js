import { formatLongDate } from "../../../../helpers/dates.js";
import { joinDetails } from "../../../../helpers/text.js";
import {
  computeEstimateTotals,
  getEstimateKindLabel,
  getTotalLabel,
  isDepositRequested,
  isEstimateSigned,
  listPriceChangeRows,
} from "../../../estimates/lib/estimateRules.js";
import {
  groupLinesByOption,
  hasOptions,
  listChosenLines,
} from "../../../pricing/lib/lineOptions.js";
import { formatPortionLabel } from "../../../pricing/lib/totalRows.js";
import { splitDescription } from "../../../savedItems/lib/describeItem.js";
import { buildHowToPaySection } from "./buildInvoiceContent.js";
import { buildPhoto } from "./buildReportSections.js";
import { buildClientFact, buildSignatureSection } from "./formatting.js";
import {
  AMOUNT_COLUMN,
  buildAmountFact,
  buildAmountRow,
  buildLinesSection,
  buildTextSections,
  buildTotalRows,
  formatAmount,
} from "./pricedContent.js";

const SIGNATURE_HEADING = "Acceptance";
const ACCEPTED_STAMP = { label: "Accepted", tone: "success" };
// A draft has no stamp: it is the copy that the owner sends to the client.
const STAMPS = {
  accepted: ACCEPTED_STAMP,
  converted: ACCEPTED_STAMP,
  declined: { label: "Declined", tone: "danger" },
  superseded: { label: "Superseded", tone: "neutral" },
};

const hasOpenOptions = (estimate) => !isEstimateSigned(estimate) && hasOptions(estimate.lines);

const buildLineSections = (estimate) =>
  hasOpenOptions(estimate)
    ? groupLinesByOption(estimate.lines).map(({ heading, lines }) => ({
        ...buildLinesSection({ ...estimate, lines }),
        heading,
      }))
    : [buildLinesSection({ ...estimate, lines: listChosenLines(estimate.lines) })];

const listDepositRows = ({ depositCents, depositType, depositValue, totalCents }) =>
  depositCents === 0
    ? []
    : [
        {
          label: formatPortionLabel("Deposit", depositType, depositValue),
          amountCents: depositCents,
        },
        { label: "Remaining after deposit", amountCents: totalCents - depositCents },
      ];

const formatRows = (estimate, rows) =>
  rows.map(({ label, amountCents }) => buildAmountRow(estimate, label, amountCents));

const buildTotalsSection = (estimate) => {
  const totalRows = buildTotalRows(estimate);
  return {
    type: "totals",
    rows: totalRows.slice(0, -1),
    highlight: { ...totalRows.at(-1), label: getTotalLabel(estimate) },
    trailingRows: formatRows(estimate, [
      ...listDepositRows(estimate),
      ...listPriceChangeRows(estimate),
    ]),
  };
};

// The whole total with each choice, and what each add-on adds to it, after the discount and tax.
const buildOptionTotalsSection = (estimate) => {
  const priceWithOption = (option) => {
    const lines = estimate.lines.map((line) => ({ ...line, isSelected: line === option }));
    return { ...estimate, ...computeEstimateTotals({ ...estimate, lines }) };
  };
  const getTitle = (option) => splitDescription(option.description).title;
  const listOptions = (type) => estimate.lines.filter(({ optionType }) => optionType === type);

  const buildTotalRow = (choice) => {
    const pricedEstimate = priceWithOption(choice);
    const subtotalRows = buildTotalRows(pricedEstimate).slice(0, -1);
    const detail = [
      subtotalRows.length > 1 ? subtotalRows : [],
      formatRows(estimate, listDepositRows(pricedEstimate).slice(0, 1)),
      formatRows(estimate, listPriceChangeRows(pricedEstimate)),
    ]
      .map((rows) => joinDetails(...rows.map(({ label, amount }) => `${label} ${amount}`)))
      .filter(Boolean)
      .join("\n");
    const label = choice ? `With ${getTitle(choice)}` : "Without add-ons";
    return { cells: [label, formatAmount(estimate, pricedEstimate.totalCents)], detail };
  };
  const buildAddOnRow = (addOn) => {
    const addedCents = priceWithOption(addOn).totalCents - priceWithOption().totalCents;
    return { cells: [`Add ${getTitle(addOn)}`, `+${formatAmount(estimate, addedCents)}`] };
  };
  const choiceRows = listOptions("choice").map(buildTotalRow);
  return {
    type: "table",
    heading: "Your total",
    isKeptTogether: true,
    columns: [{ label: "Option" }, { ...AMOUNT_COLUMN, label: "Total" }],
    rows: [
      ...(choiceRows.length > 0 ? choiceRows : [buildTotalRow()]),
      ...listOptions("addOn").map(buildAddOnRow),
    ],
  };
};

const buildAcceptanceSection = (estimate) =>
  estimate.signatureFile
    ? buildSignatureSection(SIGNATURE_HEADING, estimate)
    : {
        type: "signature",
        heading: SIGNATURE_HEADING,
        detail: `${hasOpenOptions(estimate) ? "Mark the options you want. " : ""}Sign and date here to accept this ${getEstimateKindLabel(estimate).toLowerCase()}.`,
      };

/** `estimate` is from getEstimateDetail. "How to pay" comes from the current `profile`. */
const buildEstimateContent = (estimate, profile, photos) => {
  const { number, parties, status, validUntilDate, depositCents } = estimate;
  const title = estimate.isChangeOrder ? "Change order" : "Estimate";

  return {
    name: joinDetails(title, number, parties.client.name),
    title,
    subtitle: number,
    stamp: STAMPS[status] ?? null,
    business: parties.business,
    logoFile: estimate.logoFile,
    facts: [
      buildClientFact("Prepared for", parties.client),
      {
        label: "Date",
        value: formatLongDate(estimate.createdAt),
        detail: [
          validUntilDate &&
            !isEstimateSigned(estimate) &&
            `Valid until\n${formatLongDate(validUntilDate)}`,
          estimate.revisedNumber && `Replaces ${estimate.revisedNumber}`,
        ]
          .filter(Boolean)
          .join("\n"),
      },
      depositCents > 0 && buildAmountFact(estimate, "Deposit", depositCents),
      buildAmountFact(estimate, getTotalLabel(estimate), estimate.totalCents),
    ].filter(Boolean),
    sections: [
      ...buildLineSections(estimate),
      hasOpenOptions(estimate) ? buildOptionTotalsSection(estimate) : buildTotalsSection(estimate),
      isDepositRequested(estimate) && {
        ...buildHowToPaySection(profile),
        heading: "How to pay the deposit",
      },
      {
        type: "gallery",
        heading: "Photos",
        photos: photos.map((photo) => buildPhoto(photo, estimate.createdAt)),
      },
      ...buildTextSections(estimate),
      status !== "declined" && buildAcceptanceSection(estimate),
    ].filter(Boolean),
  };
};

export default buildEstimateContent;
