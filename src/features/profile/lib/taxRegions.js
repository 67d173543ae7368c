const defineRegion = (name, currency, taxLabel, paperSize = "a4") => ({
  name,
  currency,
  taxLabel,
  paperSize,
  usesIrsRules: false,
});

/** By country code. A region never implies a tax rate. */
export const TAX_REGIONS = {
  US: { ...defineRegion("United States", "USD", "Sales tax", "letter"), usesIrsRules: true },
  CA: defineRegion("Canada", "CAD", "GST/HST", "letter"),
  GB: defineRegion("United Kingdom", "GBP", "VAT"),
  AU: defineRegion("Australia", "AUD", "GST"),
  NZ: defineRegion("New Zealand", "NZD", "GST"),
  IE: defineRegion("Ireland", "EUR", "VAT"),
  ZZ: defineRegion("Somewhere else", "USD", "Tax"),
};

export const getTaxRegion = ({ countryCode }) => TAX_REGIONS[countryCode];
