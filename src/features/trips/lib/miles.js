const milesFormat = new Intl.NumberFormat("en-US", {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export const roundMiles = (miles) => Math.round(miles * 10) / 10;

/** "1,204.0 mi" */
export const formatMiles = (miles) => `${milesFormat.format(roundMiles(miles))}\u00a0mi`;

/** A live counter shows no distance, instead of zero, until a usable fix has arrived. */
export const formatRecordedMiles = ({ miles, lastUsableFixAt }) =>
  lastUsableFixAt === null ? "–\u00a0mi" : formatMiles(miles);
