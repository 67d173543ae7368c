import { splitIntoChunks } from "../../../../helpers/arrays.js";
import { estimateTextHeight } from "../../../../helpers/textMeasurement.js";
import { groupByHeading } from "../../../templates/lib/headings.js";
import { CHECKLIST_ROW_TEMPLATE, SIGNATURE_TEMPLATE, SUBHEADING_TEMPLATE } from "../templates.js";
import createBlock from "./createBlock.js";
import * as metrics from "./metrics.js";
import { createGalleryBlocks } from "./photoRows.js";
import { createTextBlocks } from "./textBlocks.js";

const { BODY_TEXT, CAPTION_GAP, COLUMN_GAP } = metrics;
const STRONG_TEXT = { ...BODY_TEXT, isBold: true };

/** Makes `block` part of the first of `blocks`, so that no page ends between them. */
const prependBlock = (block, [nextBlock, ...otherBlocks], gap = 0) => {
  if (!nextBlock) return [block];
  const html = block.html + nextBlock.html;
  const height = block.height + gap + nextBlock.height;
  return [{ ...nextBlock, html, height, gap: block.gap }, ...otherBlocks];
};

const createSubheading = (title, detail, { contentWidth }) => {
  const height = estimateTextHeight(`${title} ${detail}`, contentWidth, STRONG_TEXT) + CAPTION_GAP;
  return { ...createBlock(SUBHEADING_TEMPLATE, { title, detail }, height), gap: COLUMN_GAP };
};

const createChecklistRow = (items, { contentWidth }) => {
  const textWidth = (contentWidth - COLUMN_GAP) / 2 - metrics.CHECKLIST_INDENT;
  const itemHeights = items.map(
    ({ text, note }) =>
      estimateTextHeight(text, textWidth, BODY_TEXT) +
      estimateTextHeight(note, textWidth, BODY_TEXT),
  );
  const block = createBlock(CHECKLIST_ROW_TEMPLATE, { items }, Math.max(...itemHeights));
  return { ...block, gap: metrics.CHECKLIST_ROW_GAP };
};

/** An item is `{ text, heading?, isDone, note? }`. The note says why it could not be done. */
export const createChecklistBlocks = (section, context) =>
  groupByHeading(section.items).flatMap(({ heading, items }) => {
    const rows = splitIntoChunks(items, 2).map((row) => createChecklistRow(row, context));
    return heading ? prependBlock(createSubheading(heading, "", context), rows) : rows;
  });

/** A problem is `{ title, detail, text, photos }`. */
export const createProblemBlocks = ({ problems }, context) =>
  problems.flatMap((problem) => {
    const subheading = createSubheading(problem.title, problem.detail, context);
    const textBlocks = prependBlock(subheading, createTextBlocks(problem, context));
    const photoBlocks = prependBlock(
      textBlocks.pop(),
      createGalleryBlocks(problem, context),
      CAPTION_GAP,
    );
    return [...textBlocks, ...photoBlocks];
  });

/** The optional `text` is what was signed, and `notice` is a warning above the signature. */
export const createSignatureBlocks = (section, context) => {
  const { contentWidth, imageUris } = context;
  const { file, signerName, detail, notice } = section;
  const height =
    (notice ? estimateTextHeight(notice, contentWidth, STRONG_TEXT) + 2 * CAPTION_GAP : 0) +
    metrics.SIGNATURE_SIZE.height +
    CAPTION_GAP +
    estimateTextHeight(signerName, contentWidth, metrics.FACT_VALUE_TEXT) +
    estimateTextHeight(detail, contentWidth, BODY_TEXT);
  const blocks = [createBlock(SIGNATURE_TEMPLATE, { ...section, uri: imageUris[file] }, height)];
  const textBlocks = createTextBlocks(section, context);
  const lastTextBlock = textBlocks.pop();
  return [...textBlocks, ...(lastTextBlock ? prependBlock(lastTextBlock, blocks) : blocks)];
};
