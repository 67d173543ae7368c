import { clampNumber, sumBy } from "../../../../helpers/numbers.js";
import { SECTION_GAP } from "./metrics.js";

/** Photos shrink by up to this factor when that fits another row on the page. */
export const MIN_PHOTO_SCALE = 0.8;
const MAX_ADDED_SECTION_GAP = 10;

const getMinHeight = ({ height, photoHeight = 0 }) => height + photoHeight * MIN_PHOTO_SCALE;

const getAddedHeight = (block) => (block.gap ?? 0) + getMinHeight(block);

/** The free height that a page needs for a section to start on it. */
const getOpeningHeight = ({ heading, blocks, isKeptTogether }, contentHeight) => {
  const minHeight = SECTION_GAP + (heading?.height ?? 0) + getMinHeight(blocks[0]);
  const totalHeight = minHeight + sumBy(blocks.slice(1), getAddedHeight);
  return isKeptTogether && totalHeight <= contentHeight ? totalHeight : minHeight;
};

const createPage = () => ({ sections: [], height: 0, photoHeight: 0 });

/** A full page shrinks its photos, and a page with free height spaces its sections out. */
const fitPage = ({ sections, height, photoHeight }, contentHeight) => {
  const freeHeight = contentHeight - height - photoHeight;
  return {
    sections,
    photoScale: freeHeight < 0 && photoHeight > 0 ? 1 + freeHeight / photoHeight : 1,
    sectionGap:
      SECTION_GAP + clampNumber(Math.floor(freeHeight / sections.length), 0, MAX_ADDED_SECTION_GAP),
  };
};

/**
 * Distributes blocks over pages. iOS has no page counters, repeated table heads or
 * `break-after: avoid`, so page breaks are computed here and are the same on both platforms.
 *
 * A section is `{ type, heading?, continuedHeading?, blocks, isKeptWithPrevious?, isKeptTogether? }`.
 * A block or a heading is `{ html, height, photoHeight?, gap? }`: `height` excludes the scalable
 * `photoHeight`, and `gap` separates it from a preceding block on the same page.
 * A block is never split, and a heading is placed only together with a block.
 * Returns `[{ sections: [{ type, blocks }], photoScale, sectionGap }]`.
 */
export const paginateSections = (sections, contentHeight) => {
  const pages = [createPage()];

  sections.forEach((section, sectionIndex) => {
    const nextSection = sections[sectionIndex + 1];
    section.blocks.forEach((block, blockIndex) => {
      const isFirst = blockIndex === 0;
      const isLast = blockIndex === section.blocks.length - 1;
      const requiredHeight =
        (isFirst ? getOpeningHeight(section, contentHeight) : getAddedHeight(block)) +
        (isLast && nextSection?.isKeptWithPrevious
          ? getOpeningHeight(nextSection, contentHeight)
          : 0);
      const usedHeight = getMinHeight(pages.at(-1));
      const startsPage = usedHeight > 0 && usedHeight + requiredHeight > contentHeight;
      if (startsPage) pages.push(createPage());

      const page = pages.at(-1);
      const addedBlocks = [block];
      if (isFirst || startsPage) {
        const heading = isFirst ? section.heading : section.continuedHeading;
        if (heading) addedBlocks.unshift(heading);
        if (page.sections.length > 0) page.height += SECTION_GAP;
        page.sections.push({ type: section.type, blocks: [] });
      } else {
        page.height += block.gap ?? 0;
      }
      for (const addedBlock of addedBlocks) {
        page.sections.at(-1).blocks.push(addedBlock);
        page.height += addedBlock.height;
        page.photoHeight += addedBlock.photoHeight ?? 0;
      }
    });
  });

  return pages.map((page) => fitPage(page, contentHeight));
};
