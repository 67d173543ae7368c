import { splitIntoChunks } from "../../../helpers/arrays.js";
import { formatLongDateTime } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { joinDetails, toSingleLine } from "../../../helpers/text.js";
import { LINE_HEIGHT_RATIO, wrapText } from "../../../helpers/textMeasurement.js";
import { buildCollageLayout, COLLAGE_GAP, COLLAGE_WIDTH } from "../../photos/lib/collageLayout.js";
import { getProblemTitle } from "./problemText.js";

const MARGIN = 48;
const PARAGRAPH_GAP = 16;
// These keep the picture small enough for a phone to draw. The report has the whole note.
const MAX_LINE_COUNT = 16;
const MAX_PHOTOS_HEIGHT = 1.5 * COLLAGE_WIDTH;
const MAX_FULL_SIZE_PHOTO_COUNT = 4;

const getAspectRatio = ({ width, height }) => width / height;

const layOutParagraphs = (paragraphs) => {
  let y = MARGIN;
  const texts = paragraphs.map(({ text, fontSize, color }) => {
    const lines = wrapText(text, COLLAGE_WIDTH - 2 * MARGIN, { fontSize, isBold: true });
    if (lines.length > MAX_LINE_COUNT) lines.splice(MAX_LINE_COUNT - 1, Infinity, "…");
    const height = lines.length * fontSize * LINE_HEIGHT_RATIO;
    const centerY = y + height / 2;
    y += height + PARAGRAPH_GAP;
    return { lines, x: MARGIN, centerY, fontSize, color };
  });
  return { texts, bottom: y - PARAGRAPH_GAP + MARGIN };
};

/** Uncropped photos in a nearly square grid of centered rows. */
const layOutPhotos = (photos, top) => {
  const columnCount = Math.ceil(Math.sqrt(photos.length));
  const rows = splitIntoChunks(photos, columnCount);
  const fileKey = photos.length > MAX_FULL_SIZE_PHOTO_COUNT ? "thumbnailFile" : "sharedFile";
  const images = [];
  let y = top;
  for (const row of rows) {
    const rowRatio = sumBy(row, getAspectRatio);
    const availableWidth = COLLAGE_WIDTH - COLLAGE_GAP * (row.length - 1);
    const rowWidth = (availableWidth * row.length) / columnCount;
    const height = Math.min(rowWidth / rowRatio, MAX_PHOTOS_HEIGHT / rows.length);
    let x = (availableWidth - height * rowRatio) / 2;
    for (const photo of row) {
      const width = height * getAspectRatio(photo);
      images.push({ fileName: photo[fileKey], frame: { x, y, width, height } });
      x += width + COLLAGE_GAP;
    }
    y += height + COLLAGE_GAP;
  }
  return { images, contentHeight: y - COLLAGE_GAP };
};

/** What was found, where and when, above its photos, as buildCollageLayout returns it. */
const computeProblemLayout = (problem, job) => {
  const place =
    joinDetails(job.propertyName, job.address && toSingleLine(job.address)) || job.title;
  const paragraphs = [
    { text: getProblemTitle(problem), fontSize: 68, color: "dangerText" },
    { text: problem.note, fontSize: 48 },
    {
      text: `${place}\nFound ${formatLongDateTime(problem.createdAt)}`,
      fontSize: 36,
      color: "textMuted",
    },
  ];
  const { texts, bottom } = layOutParagraphs(paragraphs.filter(({ text }) => text));
  return buildCollageLayout({ texts, ...layOutPhotos(problem.photos, bottom) });
};

export default computeProblemLayout;
