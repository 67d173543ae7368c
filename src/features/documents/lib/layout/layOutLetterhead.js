import { sumBy } from "../../../../helpers/numbers.js";
import { getInitials, joinDetails, toSingleLine } from "../../../../helpers/text.js";
import { formatRegistrationNumbers } from "../../../profile/lib/documentConventions.js";
import { LETTERHEAD_TEMPLATE } from "../templates.js";
import createBlock from "./createBlock.js";
import { BODY_TEXT, FACT_GAP, FACT_VALUE_TEXT } from "./metrics.js";
import { estimateTextHeight } from "../../../../helpers/textMeasurement.js";

// A longer business name is set at text size, or it would fill much of the first page.
const MAX_DISPLAY_NAME_LENGTH = 70;

const estimateFactsHeight = (facts, { contentWidth, theme }) => {
  const { inset, rowGap } = theme.facts;
  const estimateFactHeight = ({ value, detail }, width) =>
    estimateTextHeight(value, width, FACT_VALUE_TEXT) +
    estimateTextHeight(detail, width, BODY_TEXT);

  if (theme.sideHeadingWidth > 0) {
    return sumBy(facts, (fact) => estimateFactHeight(fact, contentWidth) + rowGap);
  }
  const unitWidth =
    (contentWidth - 2 * inset - FACT_GAP * (facts.length - 1)) /
    sumBy(facts, ({ widthRatio }) => widthRatio);
  return Math.max(0, ...facts.map((fact) => estimateFactHeight(fact, unitWidth * fact.widthRatio)));
};

/** The first section of a document: the business, the title and the key facts. */
const layOutLetterhead = (content, context) => {
  const { business, logoFile, title, subtitle, stamp } = content;
  const { contentWidth, theme, imageUris } = context;
  const { fixedHeight, logoHeight, reservedWidth, minTextHeight } = theme.letterhead;
  const nameText =
    business.name.length > MAX_DISPLAY_NAME_LENGTH ? FACT_VALUE_TEXT : theme.letterhead.nameText;
  const logoUri = imageUris[logoFile];
  const facts = content.facts.map((fact) => ({ widthRatio: 1, ...fact }));
  const contactLines = [
    joinDetails(business.phone, business.email),
    toSingleLine(business.address),
    formatRegistrationNumbers(business),
  ].filter(Boolean);

  const textWidth = contentWidth - reservedWidth;
  const textHeight =
    estimateTextHeight(business.name, textWidth, nameText) +
    sumBy(contactLines, (line) => estimateTextHeight(line, textWidth, BODY_TEXT));
  const height =
    fixedHeight +
    (logoUri ? logoHeight : 0) +
    Math.max(minTextHeight, textHeight) +
    estimateFactsHeight(facts, context);

  const view = {
    businessName: business.name,
    nameText,
    initials: getInitials(business.name),
    logoUri,
    contactLines,
    title,
    subtitle,
    stamp,
    facts,
  };
  return { type: "letterhead", blocks: [createBlock(LETTERHEAD_TEMPLATE, view, height)] };
};

export default layOutLetterhead;
