import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { readFonts } from "../api/documentAssets.js";
import { THEMES } from "../lib/themes/index.js";

const useThemeFonts = (themeName) =>
  useDatabaseQuery(
    ["documentTheme", themeName],
    async (services) => ({
      themeName,
      fonts: await readFonts(services, THEMES[themeName].fontWeights),
    }),
    { keepsPreviousData: true },
  );

export default useThemeFonts;
