import { RATE_PERIODS_SQL } from "../../src/features/trips/api/tripValueSql.js";
import { addDays, toInstant, toLocalDate } from "../../src/helpers/dates.js";
import { buildSearchText } from "../../src/helpers/searchText.js";
import { buildLine } from "./billingRecords.js";
import { ADD_ON_LINES, BUSINESS, JOB_TYPES, SETTINGS, TEMPLATE } from "./catalog.js";
import createRandom from "./createRandom.js";
import createRowBuffer from "./createRowBuffer.js";
import { addFeaturedClients, addFeaturedRecords, addWeeklyRecurrence } from "./featuredRecords.js";
import { LOGO_FILE } from "./images/sampleMedia.js";
import applyClientSamples from "./applyClientSamples.js";
import insertProofRecords from "./insertProofRecords.js";
import applyMileageSamples from "./mileageRecords.js";
import { addRoutineRecords } from "./routineRecords.js";

const FUTURE_DAY_COUNT = 14;
const DAYS_PER_FLUSH = 100;
const SAMPLE_RATE_PER_MILE = 0.76;

const addSettings = ({ addRow, createId, startAt: createdAt, templateId }) => {
  addRow("businessProfile", { id: 1, ...BUSINESS, ...SETTINGS, logoFile: LOGO_FILE, createdAt });
  const itemsJson = JSON.stringify(TEMPLATE.items);
  addRow("checklistTemplates", { id: templateId, name: TEMPLATE.name, itemsJson, createdAt });
  const lines = [...Object.values(JOB_TYPES).map(buildLine), ...ADD_ON_LINES];
  for (const { description, unitPriceCents, taxable: isTaxable } of lines) {
    const searchText = buildSearchText(description);
    addRow("savedLineItems", {
      id: createId(),
      description,
      unitPriceCents,
      isTaxable,
      searchText,
    });
  }
};

const insertMissingRates = (transaction) =>
  transaction.run(
    `INSERT INTO mileageRates (effectiveDate, ratePerMile)
     SELECT DISTINCT substr(date, 1, 4) || '-01-01' AS firstDate, ? FROM trips
     WHERE firstDate NOT IN (SELECT effectiveDate FROM ${RATE_PERIODS_SQL})`,
    [SAMPLE_RATE_PER_MILE],
  );

/**
 * Fills an empty database, oldest day first. A day's random values depend only on `seed` and its
 * age, so data sets of one density share their recent days. Resolves to `{ ids, counters }`.
 */
const insertSampleRows = async ({ clock, crypto }, transaction, { dataSet, seed, onProgress }) => {
  const { addRow, flushRows } = createRowBuffer();
  const now = clock.getNow();
  const context = {
    addRow,
    createId: crypto.createId,
    now,
    dataSet,
    templateId: crypto.createId(),
    counters: { nextInvoiceNo: 1, nextEstimateNo: 1 },
    clients: [],
  };
  const createDay = (daysAgo) => {
    const date = addDays(toLocalDate(now), -daysAgo);
    return {
      ...context,
      daysAgo,
      date,
      startAt: toInstant(date),
      random: createRandom(seed, daysAgo),
    };
  };

  const firstDay = createDay(dataSet.dayCount);
  addSettings(firstDay);
  context.featuredClients = addFeaturedClients(firstDay);
  const { lofts, cafe } = context.featuredClients;
  context.recurrenceId = addWeeklyRecurrence(firstDay, lofts).id;

  const ids = { clientId: lofts.id, secondClientId: cafe.id, templateId: context.templateId };
  for (let daysAgo = dataSet.dayCount; daysAgo >= -FUTURE_DAY_COUNT; daysAgo--) {
    const day = createDay(daysAgo);
    if (daysAgo !== 0) addRoutineRecords(day);
    Object.assign(ids, addFeaturedRecords(day));
    if (daysAgo % DAYS_PER_FLUSH !== 0) continue;
    await flushRows(transaction);
    onProgress?.(1 - daysAgo / dataSet.dayCount);
  }
  await flushRows(transaction);
  await insertMissingRates(transaction);
  await applyClientSamples({ clock, crypto }, transaction);
  await applyMileageSamples({ clock, crypto }, transaction);
  await insertProofRecords(context, transaction, ids);
  return { ids, counters: context.counters };
};

export default insertSampleRows;
