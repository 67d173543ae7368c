/** The discount and tax treatment that a new document starts with. `client` can be missing. */
export const getDefaultPricing = (profile, client) => ({
  discountType: "pct",
  discountValue: 0,
  taxPct: client?.isTaxExempt ? 0 : profile.defaultTaxPct,
  isTaxIncluded: profile.isTaxIncludedByDefault,
});

export const getDueDays = (profile, client) => client?.dueDays ?? profile.defaultDueDays;
