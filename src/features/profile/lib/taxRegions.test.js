import { CURRENCIES } from "../../../helpers/currencies.js";
import { getTaxRegion, inferCountryCode, TAX_REGIONS } from "./taxRegions.js";

test("the regions' currencies are exactly the offered ones", () => {
  const currencies = Object.values(TAX_REGIONS).map(({ currency }) => currency);
  expect(new Set(currencies)).toEqual(new Set(Object.keys(CURRENCIES)));
});

test.each([
  ["fr-CA", "CA"],
  ["zh-Hans-SG", "SG"],
  ["en-US-u-rg-gbzzzz", "GB"],
  ["en_US@rg=auzzzz", "AU"],
  ["ja-JP", "ZZ"],
  ["en", "US"],
])("infers the country of %s", (locale, expectedCode) => {
  expect(inferCountryCode(locale)).toBe(expectedCode);
});

test.each([
  ["US", null, "Sales tax"],
  ["US", "TX", "Sales tax"],
  ["US", "HI", "GET"],
  ["US", "NM", "GRT"],
  ["GB", "HI", "VAT"],
])("the tax label of %s with stateCode %s is %s", (countryCode, stateCode, expectedLabel) => {
  expect(getTaxRegion({ countryCode, stateCode }).taxLabel).toBe(expectedLabel);
});
