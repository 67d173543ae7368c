const TEN_YEAR_DAY_COUNT = 3_652;

// The record counts of `periodDays` days. Every past job also has an invoice and a trip.
const FULL_TIME_DENSITY = {
  periodDays: TEN_YEAR_DAY_COUNT,
  seasonalAmplitude: 0,
  counts: { clients: 2_000, jobs: 15_000, supplyTrips: 5_000, expenses: 8_000 },
  checklistItemCounts: [13, 14],
  photoPairCount: 2,
};

export const DATA_SETS = {
  demo: {
    dayCount: 365,
    periodDays: 365,
    seasonalAmplitude: 0.3,
    counts: { clients: 28, jobs: 250, supplyTrips: 30, expenses: 110 },
    checklistItemCounts: [6],
    photoPairCount: 1,
  },
  month: { ...FULL_TIME_DENSITY, dayCount: 30 },
  year: { ...FULL_TIME_DENSITY, dayCount: 365 },
  tenYears: { ...FULL_TIME_DENSITY, dayCount: TEN_YEAR_DAY_COUNT },
};

/** The count of `recordType` on one day. The days of a whole period add up to its count. */
export const getDailyCount = ({ periodDays, seasonalAmplitude, counts }, recordType, daysAgo) => {
  const getCumulativeCount = (dayCount) => {
    const angle = (2 * Math.PI * dayCount) / periodDays;
    const seasonalShift = (seasonalAmplitude * (1 - Math.cos(angle))) / (2 * Math.PI);
    return Math.round(counts[recordType] * (dayCount / periodDays + seasonalShift));
  };
  return getCumulativeCount(daysAgo) - getCumulativeCount(daysAgo - 1);
};
