import { createTestExpense, TEST_EXPENSE } from "../../../../dev/testing/expenseFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import expenseApi from "./expenseApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

/** Resolves to every expense after a launch on `date`, oldest first. */
const generateOn = async (date) => {
  services.clock.setNow(toInstant(date));
  await expenseApi.generateExpenses(services);
  return (await expenseApi.listExpenses(services, { limit: 50 })).reverse();
};
const listDatesOn = async (date) => (await generateOn(date)).map((expense) => expense.date);
const updateExpense = ({ id, date }, changes) =>
  expenseApi.updateExpense(services, id, { ...TEST_EXPENSE, date, ...changes });

test("the 31st repeats on each month's last day, once, and also for months without a launch", async () => {
  await createTestExpense(services, { date: "2026-12-31", isMonthly: true });
  const expectedDates = ["2026-12-31", "2027-01-31", "2027-02-28", "2027-03-31"];
  expect(await listDatesOn("2027-04-29")).toEqual(expectedDates);
  expect(await listDatesOn("2027-04-29")).toEqual(expectedDates);
});

test.each([
  [false, ["2026-11-05", "2027-02-05"]],
  [true, ["2026-11-05", "2026-12-05", "2027-01-05", "2027-02-05"]],
])("a backdated start with shouldBackfill %s", async (shouldBackfill, expectedDates) => {
  await createTestExpense(services, { date: "2026-11-05", isMonthly: true, shouldBackfill });
  expect(await listDatesOn("2027-02-05")).toEqual(expectedDates);
});

test("later months follow the newest expense's amount and day, and not an older one's", async () => {
  await createTestExpense(services, { isMonthly: true });
  const [january, february] = await generateOn("2027-02-20");
  await updateExpense(february, { amountCents: 5_000, date: "2027-02-15" });
  await updateExpense(january, { amountCents: 100, date: "2027-01-02" });
  expect((await generateOn("2027-03-31")).slice(2)).toMatchObject([
    { date: "2027-03-15", amountCents: 5_000, deductibleCents: 5_000 },
  ]);
});

test("a deleted or moved month does not return, and turning the repeat off ends it", async () => {
  await createTestExpense(services, { isMonthly: true });
  const [january, february] = await generateOn("2027-02-20");
  await expenseApi.deleteExpense(services, february.id);
  await updateExpense(january, { date: "2027-01-05" });
  expect(await listDatesOn("2027-03-07")).toEqual(["2027-01-05", "2027-03-05"]);

  await updateExpense(january, { isMonthly: false });
  expect(await listDatesOn("2027-12-31")).toHaveLength(2);
});

test("a clock that is wrong in either direction leaves no trace once it is corrected", async () => {
  await createTestExpense(services, { isMonthly: true });
  await updateExpense((await generateOn("2027-02-20"))[1], { amountCents: 5_000 });
  for (const wrongDate of ["2028-03-20", "2026-03-20"]) {
    await generateOn(wrongDate);
    expect(
      (await generateOn("2027-03-20")).map(({ date, amountCents }) => `${date} ${amountCents}`),
    ).toEqual(["2027-01-07 4250", "2027-02-07 5000", "2027-03-07 5000"]);
  }
});

test("deleting its only expense ends a recurrence", async () => {
  await expenseApi.deleteExpense(services, await createTestExpense(services, { isMonthly: true }));
  expect(await listDatesOn("2027-06-01")).toEqual([]);
});
