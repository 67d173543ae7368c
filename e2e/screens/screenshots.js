// Run by `npm run screenshots`. SCREENS and VARIANTS are regular expressions that select a subset.
import { defineScreenTests, VARIANTS } from "./defineScreenTests.js";
import saveScreenshots from "./saveScreenshots.js";

const OUTPUT_DIRECTORY = "build/screenshots";

defineScreenTests({
  variantNames: Object.keys(VARIANTS).filter((name) => new RegExp(process.env.VARIANTS).test(name)),
  namePattern: new RegExp(process.env.SCREENS),
  onChecked: (page, name, variantName) =>
    saveScreenshots(page, VARIANTS[variantName], `${OUTPUT_DIRECTORY}/${variantName}/${name}`),
});
