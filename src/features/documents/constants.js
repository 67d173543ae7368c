/** In points. */
export const PAPER_SIZES = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const FREE_THEME_NAME = "classic";
