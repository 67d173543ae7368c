import { splitIntoChunks } from "../../../../helpers/arrays.js";
import { sumBy } from "../../../../helpers/numbers.js";
import {
  HEADING_TEMPLATE,
  PAYMENT_TEMPLATE,
  TABLE_ROW_TEMPLATE,
  TOTALS_TEMPLATE,
} from "../templates.js";
import createBlock from "./createBlock.js";
import * as metrics from "./metrics.js";
import { createGalleryBlocks, createPairBlocks } from "./photoRows.js";
import {
  createChecklistBlocks,
  createProblemBlocks,
  createSignatureBlocks,
} from "./proofBlocks.js";
import { createLineBlocks, createTextBlocks } from "./textBlocks.js";
import {
  estimateTextHeight,
  estimateTextWidth,
  wrapText,
} from "../../../../helpers/textMeasurement.js";

const { BODY_TEXT, COLUMN_GAP, PANEL_PADDING, QR_CODE_SIZE } = metrics;
const RULE_WIDTH = 1;
const DETAIL_BLOCK_LINE_COUNT = 12;
const PAYMENT_BLOCK_LINE_COUNT = 12;

// A figure must never wrap, so a fixed column grows to its widest cell.
const widenColumns = ({ columns, rows }) =>
  columns?.map((column, index) => {
    if (!column.width) return column;
    const cellWidths = rows.map(({ cells, isStrong }) =>
      estimateTextWidth(cells[index], { ...BODY_TEXT, isBold: isStrong }),
    );
    return {
      ...column,
      width: Math.max(column.width, Math.ceil(Math.max(...cellWidths)) + COLUMN_GAP),
    };
  });

const createTableBlocks = ({ columns, rows }, { contentWidth, theme }) => {
  const firstColumnWidth =
    contentWidth - 2 * theme.tableInset - sumBy(columns, ({ width = 0 }) => width);
  return rows.flatMap(({ cells, isStrong, detail }) => {
    const cellViews = cells.map((text, index) => ({ text, width: columns[index].width }));
    const textHeight = estimateTextHeight(cells[0], firstColumnWidth, {
      ...BODY_TEXT,
      isBold: isStrong,
    });
    const createRowBlock = ([firstCell, ...otherCells], lines, titleHeight) =>
      createBlock(
        TABLE_ROW_TEMPLATE,
        { cells: [{ ...firstCell, lines }, ...otherCells], isStrong },
        titleHeight +
          lines.length * BODY_TEXT.lineHeight +
          2 * metrics.TABLE_ROW_PADDING +
          RULE_WIDTH,
      );
    // A long `detail` continues in rows of its own, so that it can break over pages.
    const [firstLines = [], ...otherChunks] = splitIntoChunks(
      wrapText(detail, firstColumnWidth, BODY_TEXT),
      DETAIL_BLOCK_LINE_COUNT,
    );
    return [
      createRowBlock(cellViews, firstLines, textHeight),
      ...otherChunks.map((lines) => createRowBlock([{}], lines, 0)),
    ];
  });
};

const createTotalsBlocks = ({ rows, highlight, trailingRows = [] }) => {
  const rowsHeight = (rows.length + trailingRows.length) * metrics.TOTAL_ROW_HEIGHT;
  const height = rowsHeight + metrics.TOTAL_HIGHLIGHT_HEIGHT + COLUMN_GAP;
  return [createBlock(TOTALS_TEMPLATE, { rows, highlight, trailingRows }, height)];
};

const createPaymentBlocks = ({ instructions, link }, { contentWidth }) => {
  const textWidth = contentWidth - 3 * PANEL_PADDING - (link ? QR_CODE_SIZE : 0);
  const lines = wrapText(instructions, textWidth, BODY_TEXT);
  // The QR code stays beside the last lines; only longer instructions can continue over pages.
  const finalLines = lines.splice(-PAYMENT_BLOCK_LINE_COUNT);
  if (finalLines.length === 0 && !link) return [];

  const linkHeight = link
    ? BODY_TEXT.lineHeight + estimateTextHeight(link.label, textWidth, BODY_TEXT)
    : 0;
  const textHeight = finalLines.length * BODY_TEXT.lineHeight + linkHeight;
  const height = Math.max(textHeight, link ? QR_CODE_SIZE - 2 * PANEL_PADDING : 0);
  return [
    ...createLineBlocks(lines),
    createBlock(PAYMENT_TEMPLATE, { lines: finalLines, link }, height),
  ];
};

const BLOCK_FACTORIES = {
  text: createTextBlocks,
  checklist: createChecklistBlocks,
  table: createTableBlocks,
  totals: createTotalsBlocks,
  payment: createPaymentBlocks,
  signature: createSignatureBlocks,
  problems: createProblemBlocks,
  pairs: createPairBlocks,
  gallery: createGalleryBlocks,
};

/** Turns a section of a document's content into the input of `paginateSections`. */
const layOutSection = (section, context) => {
  const { type, heading, isKeptTogether } = section;
  const columns = widenColumns(section);
  const headingHeight =
    (heading ? context.theme.headingHeight : 0) +
    (columns ? metrics.TABLE_HEAD_HEIGHT : 0) +
    // The panel's padding repeats with the heading on each page.
    (type === "payment" ? 2 * (PANEL_PADDING + RULE_WIDTH) : 0);
  const createHeading = (isContinued) =>
    createBlock(HEADING_TEMPLATE, { heading, columns, isContinued }, headingHeight);

  return {
    type,
    heading: createHeading(false),
    continuedHeading: createHeading(true),
    blocks: BLOCK_FACTORIES[type]({ ...section, columns }, context),
    isKeptTogether,
    // Totals or a signature alone on a page would not show what they refer to.
    isKeptWithPrevious: type === "totals" || (type === "signature" && !section.text),
  };
};

export default layOutSection;
