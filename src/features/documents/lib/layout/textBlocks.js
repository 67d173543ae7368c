import { splitIntoChunks } from "../../../../helpers/arrays.js";
import { wrapText } from "../../../../helpers/textMeasurement.js";
import { TEXT_TEMPLATE } from "../templates.js";
import createBlock from "./createBlock.js";
import { BODY_TEXT } from "./metrics.js";

const TEXT_BLOCK_LINE_COUNT = 3;

export const createLineBlocks = (allLines) =>
  splitIntoChunks(allLines, TEXT_BLOCK_LINE_COUNT).map((lines) =>
    createBlock(TEXT_TEMPLATE, { lines }, lines.length * BODY_TEXT.lineHeight),
  );

export const createTextBlocks = ({ text }, { contentWidth }) =>
  createLineBlocks(wrapText(text?.replace(/\n\s*\n/g, "\n\n"), contentWidth, BODY_TEXT));
