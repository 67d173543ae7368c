// Run by `npm run screenshots`. SCREENS is a regular expression that selects states by name.
import defineScreenTests from "./defineScreenTests.js";
import saveScreenshots from "./saveScreenshots.js";

defineScreenTests({
  colorSchemesByWidth: { 390: ["light", "dark"], 320: ["light", "dark"] },
  namePattern: new RegExp(process.env.SCREENS),
  onChecked: (page, captureName) => saveScreenshots(page, `build/screenshots/${captureName}`),
});
