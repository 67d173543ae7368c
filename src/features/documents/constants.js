/** In points. */
export const PAPER_SIZES = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const FREE_THEME_NAME = "classic";

/** Android's web view loads about 15 MB of HTML, and base64 adds a third to a JPEG. */
export const MAX_PART_JPEG_BYTES = 9_000_000;
