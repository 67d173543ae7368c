import fc from "fast-check";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  recordTestPayment,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createCompletedTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { exportTestYear } from "../../../../dev/testing/taxExportFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { createTestTrip } from "../../../../dev/testing/tripFixtures.js";
import { addDays, toInstant, toLocalDate } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import jobBillingApi from "../../jobBilling/api/jobBillingApi.js";
import reconcileReminders from "../../reminders/api/reconcileReminders.js";
import mileageRateApi from "../../trips/api/mileageRateApi.js";
import vehicleApi from "../../vehicle/api/vehicleApi.js";
import findVehicleProblem from "../lib/findVehicleProblem.js";
import taxExportApi from "./taxExportApi.js";

test("the periods, the quarters and the months each add up to the year", async () => {
  const entryArbitrary = fc.record({
    date: fc.oneof(
      fc.integer({ min: -3, max: 368 }).map((dayCount) => addDays("2026-01-01", dayCount)),
      fc.constantFrom("2026-03-31", "2026-05-31", "2026-06-01", "2026-08-31", "2026-12-31"),
    ),
    priceCents: fc.integer({ min: 3, max: 150_000 }),
    taxPct: fc.constantFrom(0, 7.25, 9.975),
    category: fc.constantFrom("fuel", "meals", "supplies"),
    miles: fc.option(
      fc.integer({ min: 1, max: 999 }).map((tenths) => tenths / 10),
      { freq: 2 },
    ),
  });

  const property = fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 8 }), async (entries) => {
    const services = await createTestServices();
    for (const { date, priceCents, taxPct, category, miles } of entries) {
      services.clock.setNow(toInstant(date, 23 * 60));
      const id = await createIssuedTestInvoice(services, {
        lines: [buildLine(priceCents)],
        taxPct,
      });
      const amountCents = Math.floor(priceCents / 3);
      await recordTestPayment(services, id, amountCents, { paidDate: date });
      await createTestExpense(services, { date, category, amountCents });
      if (miles) await createTestTrip(services, { date, miles });
    }

    const summary = await taxExportApi.getSummary(services, 2026);
    const yearTotals = { ...summary, ...summary.income };
    for (const ranges of [summary.periods, summary.quarters, summary.months]) {
      for (const field of [
        "grossReceiptsCents",
        "taxCents",
        "taxableCents",
        "deductionCents",
        "profitCents",
      ]) {
        expect(sumBy(ranges, (range) => range[field])).toBe(yearTotals[field]);
      }
    }
    for (const [index, { endDate, netCents }] of summary.periods.entries()) {
      const previousEndDate = summary.periods[index - 1]?.endDate ?? "2025-12-31";
      const periodEntries = entries.filter(({ date }) => date > previousEndDate && date <= endDate);
      expect(netCents).toBe(sumBy(periodEntries, ({ priceCents }) => Math.floor(priceCents / 3)));
    }
  });
  await fc.assert(property, { numRuns: 20 });
});

test("a period has its taxable sales and the user's share of its profit", async () => {
  const services = await createTestServices();
  const lines = [buildLine(3_000), buildLine(5_000, { taxable: false })];
  await recordTestPayment(
    services,
    await createIssuedTestInvoice(services, { lines, taxPct: 7.25 }),
    8_218,
  );
  await createTestExpense(services, { amountCents: 2_000 });
  await taxExportApi.updateSetAside(services, { setAsidePct: "25%" });

  expect((await taxExportApi.getSummary(services, 2027)).periods[0]).toMatchObject({
    dueDate: "2027-04-15",
    taxableCents: 3_000,
    taxCents: 218,
    profitCents: 6_000,
    setAsideCents: 1_500,
  });
  await expect(taxExportApi.updateSetAside(services, { setAsidePct: "250" })).rejects.toMatchObject(
    {
      field: "setAsidePct",
    },
  );
});

test("tax reminders are scheduled while they are on, whatever the invoice reminders", async () => {
  const services = await createTestServices();
  const listReminders = async (isTaxReminderEnabled) => {
    await taxExportApi.updateSetAside(services, { isTaxReminderEnabled });
    await reconcileReminders(services);
    return (await services.notifications.listScheduledNotifications()).map(
      ({ id, data }) => `${data.taxYear} ${toLocalDate(Number(id.split("_")[1]))}`,
    );
  };

  expect(await listReminders(true)).toEqual([
    "2026 2027-01-08",
    "2026 2027-01-15",
    "2027 2027-04-08",
    "2027 2027-04-15",
  ]);
  expect(await listReminders(false)).toEqual([]);
});

test("the summary counts only its own year's jobs without a trip or an invoice", async () => {
  const services = await createTestServices();
  await createCompletedTestJob(services, { startAt: toTestInstant("20:00", "2026-12-31") });
  expect(await taxExportApi.getSummary(services, 2026)).toMatchObject({
    uninvoicedJobCount: 1,
    missingLegs: [{ isReturn: false }, { isReturn: true }],
  });
  expect(await taxExportApi.getSummary(services, 2027)).toMatchObject({
    uninvoicedJobCount: 0,
    missingLegs: [],
  });
  const listJobs = (year) => jobBillingApi.listUninvoicedJobs(services, { year, limit: 9 });
  expect(await listJobs(2026)).toHaveLength(1);
  expect(await listJobs(2027)).toEqual([]);
});

describe("the vehicle", () => {
  const READINGS = {
    inServiceDate: "2024-03-01",
    startMiles: "41,200",
    endMiles: "44,200",
    commutingMiles: "500",
  };

  const findProblemTitle = async (services, year) =>
    findVehicleProblem(await taxExportApi.getSummary(services, year), {
      today: "2027-01-07",
      usesIrsRules: true,
    })?.title;

  test("summary.pdf gives Part IV, and a year starts at the previous year's end", async () => {
    const services = await createTestServices();
    await createTestTrip(services, { date: "2026-05-01", miles: 1_800.5 });
    await createTestTrip(services);
    expect(await findProblemTitle(services, 2026)).toBe("Odometer readings");
    expect(await findProblemTitle(services, 2027)).toBe("Start-of-year odometer");

    await vehicleApi.saveVehicleYear(services, 2026, READINGS);

    const { summaryText } = await exportTestYear(services, 2026);
    expect(summaryText).toContain("Line 43 March 1, 2024");
    expect(summaryText).toContain(
      "Total driven 3,000.0 mi Business Line 44a 1,800.5 mi Commuting Line 44b 500.0 mi Other Line 44c 699.5 mi",
    );
    expect(await findProblemTitle(services, 2026)).toBeUndefined();
    expect((await taxExportApi.getSummary(services, 2027)).vehicle.startMiles).toBe(44_200);
  });

  test("readings below the log are reported, and reversed ones are rejected", async () => {
    const services = await createTestServices();
    await createTestTrip(services, { date: "2026-05-01", miles: 1_000 });
    await vehicleApi.saveVehicleYear(services, 2026, { ...READINGS, endMiles: "42,699.9" });

    expect(await findProblemTitle(services, 2026)).toBe("Check the odometer readings");
    expect((await exportTestYear(services, 2026)).summaryText).toContain(
      "The odometer readings are 1,499.9 mi apart, but business and commuting add up to 1,500.0 mi.",
    );
    await expect(
      vehicleApi.saveVehicleYear(services, 2026, { ...READINGS, endMiles: "4,420" }),
    ).rejects.toMatchObject({ field: "endMiles" });
  });
});

test("a region that uses kilometres exports no figure in miles", async () => {
  const services = await createTestServices({ profile: { countryCode: "CA", currency: "CAD" } });
  await mileageRateApi.setYearRates(services, { year: 2027, ratePerMile: "0.72" });
  // The numbers are trips that were stored in miles. Each shows as 0.2 km.
  for (const miles of ["100.5", 0.1, 0.1, 0.1]) await createTestTrip(services, { miles });
  await vehicleApi.saveVehicleYear(services, 2027, { startMiles: "1000", endMiles: "1200" });

  const { trips, summaryText } = await exportTestYear(services, 2027);

  expect(trips).toContainEqual(
    expect.objectContaining({
      Kilometres: "100.5",
      "Rate per kilometre": "0.72",
      Deduction: "72.36",
    }),
  );
  expect(summaryText).toContain("Jan 1 – Dec 31 4 101.1 km $0.72 $72.72");
  expect(summaryText).toContain("Total driven 200.0 km Business 101.1 km");
  expect(summaryText).not.toMatch(/\bmi(les?)?\b/i);
});
