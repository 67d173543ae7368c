const milesFormat = new Intl.NumberFormat("en-US", {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export const roundMiles = (miles) => Math.round(miles * 10) / 10;

/** "1,204.0 mi" */
export const formatMiles = (miles) => `${milesFormat.format(roundMiles(miles))}\u00a0mi`;
