const defineRegion = (name, currency, taxLabel = "VAT", paperSize = "a4") => ({
  name,
  currency,
  taxLabel,
  paperSize,
  usesIrsRules: false,
});

/** By country code; "ZZ" is Unicode's code for an unknown region. A region implies no tax rate. */
export const TAX_REGIONS = {
  US: { ...defineRegion("United States", "USD", "Sales tax", "letter"), usesIrsRules: true },
  AU: defineRegion("Australia", "AUD", "GST"),
  AT: defineRegion("Austria", "EUR"),
  BE: defineRegion("Belgium", "EUR"),
  BR: defineRegion("Brazil", "BRL", "Tax"),
  CA: defineRegion("Canada", "CAD", "GST/HST", "letter"),
  DK: defineRegion("Denmark", "DKK"),
  FI: defineRegion("Finland", "EUR"),
  FR: defineRegion("France", "EUR"),
  DE: defineRegion("Germany", "EUR"),
  GR: defineRegion("Greece", "EUR"),
  IN: defineRegion("India", "INR", "GST"),
  IE: defineRegion("Ireland", "EUR"),
  IT: defineRegion("Italy", "EUR"),
  MX: defineRegion("Mexico", "MXN", "IVA", "letter"),
  NL: defineRegion("Netherlands", "EUR"),
  NZ: defineRegion("New Zealand", "NZD", "GST"),
  NO: defineRegion("Norway", "NOK"),
  PH: defineRegion("Philippines", "PHP", "VAT", "letter"),
  PL: defineRegion("Poland", "PLN"),
  PT: defineRegion("Portugal", "EUR"),
  SG: defineRegion("Singapore", "SGD", "GST"),
  ZA: defineRegion("South Africa", "ZAR"),
  ES: defineRegion("Spain", "EUR"),
  SE: defineRegion("Sweden", "SEK"),
  CH: defineRegion("Switzerland", "CHF"),
  AE: defineRegion("United Arab Emirates", "AED"),
  GB: defineRegion("United Kingdom", "GBP"),
  ZZ: defineRegion("Somewhere else", "USD", "Tax"),
};

// These states have no sales tax. Businesses pass on a general excise or gross receipts tax.
const US_STATE_REGIONS = {
  HI: { ...TAX_REGIONS.US, taxLabel: "GET" },
  NM: { ...TAX_REGIONS.US, taxLabel: "GRT" },
};

export const getTaxRegion = ({ countryCode, stateCode }) =>
  (countryCode === "US" && US_STATE_REGIONS[stateCode]) || TAX_REGIONS[countryCode];

/**
 * The key of TAX_REGIONS for a locale such as "en-GB" or "zh-Hans-SG". iOS reports a region that
 * differs from the language's own as an "rg" extension: "en-US-u-rg-gbzzzz" or "en_US@rg=gbzzzz".
 */
export const inferCountryCode = (locale) => {
  const match = /\brg[-=]([a-z]{2})zzzz/i.exec(locale) ?? /[-_]([A-Z]{2})(?![A-Za-z])/.exec(locale);
  const countryCode = match?.[1].toUpperCase() ?? "US";
  return countryCode in TAX_REGIONS ? countryCode : "ZZ";
};
