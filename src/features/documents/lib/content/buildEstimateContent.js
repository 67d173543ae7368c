import { formatLongDate } from "../../../../helpers/dates.js";
import { joinDetails, joinWithAnd } from "../../../../helpers/text.js";
import {
  applySelection,
  getEstimateKindLabel,
  getTotalLabel,
  isDepositRequested,
  isEstimateSigned,
  listDepositDueRows,
  listPriceChangeRows,
} from "../../../estimates/lib/estimateRules.js";
import {
  groupLinesByOption,
  hasOptions,
  listChosenIndexes,
  listChosenLines,
  toggleOption,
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

// What was paid on the invoice that an unsigned revision replaces counts toward its deposit.
const listDepositRows = (estimate) => {
  const { depositCents, depositType, depositValue, replacedPaidCents } = estimate;
  if (replacedPaidCents > 0) return listDepositDueRows(estimate);
  const label = formatPortionLabel("Deposit", depositType, depositValue);
  return depositCents > 0 ? [{ label, amountCents: depositCents }] : [];
};

const listRemainderRows = ({ depositCents, replacedPaidCents, totalCents }) =>
  depositCents > replacedPaidCents
    ? [{ label: "Remaining after deposit", amountCents: totalCents - depositCents }]
    : [];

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
      ...listRemainderRows(estimate),
      ...listPriceChangeRows(estimate),
    ]),
  };
};

// The whole total with each choice, and how each add-on changes it, after the discount and tax. A
// revision's totals count the add-ons that the client chose before.
const buildOptionTotalsSection = (estimate) => {
  const chosenIndexes = listChosenIndexes(estimate.lines);
  const priceToggledOption = (option) => {
    const indexes = toggleOption(estimate.lines, chosenIndexes, estimate.lines.indexOf(option));
    return applySelection(estimate, indexes);
  };
  const getTitle = (option) => splitDescription(option.description).title;
  const listOptions = (type) => estimate.lines.filter(({ optionType }) => optionType === type);

  const buildTotalRow = (choice) => {
    const pricedEstimate = choice ? priceToggledOption(choice) : estimate;
    const subtotalRows = buildTotalRows(pricedEstimate).slice(0, -1);
    const detail = [
      subtotalRows.length > 1 ? subtotalRows : [],
      formatRows(estimate, listDepositRows(pricedEstimate)),
      formatRows(estimate, listPriceChangeRows(pricedEstimate)),
    ]
      .map((rows) => joinDetails(...rows.map(({ label, amount }) => `${label} ${amount}`)))
      .filter(Boolean)
      .join("\n");
    const titles = listChosenLines(pricedEstimate.lines)
      .filter((line) => line.optionType)
      .map(getTitle);
    const label = titles.length > 0 ? `With ${joinWithAnd(titles)}` : "Without add-ons";
    return { cells: [label, formatAmount(estimate, pricedEstimate.totalCents)], detail };
  };
  const buildAddOnRow = (addOn) => {
    const amountText = formatAmount(
      estimate,
      priceToggledOption(addOn).totalCents - estimate.totalCents,
    );
    const title = getTitle(addOn);
    return {
      cells: addOn.isSelected
        ? [`Leave out ${title}`, amountText]
        : [`Add ${title}`, `+${amountText}`],
    };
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
