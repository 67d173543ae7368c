import { buildLine, createIssuedTestInvoice } from "../../../../dev/testing/invoiceFixtures.js";
import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { createTestRecurrence } from "../../../../dev/testing/recurrenceFixtures.js";
import { createScheduleRecords } from "../../../../dev/testing/scheduleFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import bookingApi from "../../recurrence/api/bookingApi.js";
import timeOffApi from "../../timeOff/api/timeOffApi.js";
import clientOverviewApi from "./clientOverviewApi.js";

const CLIENTS = {
  Ana: { dates: ["2026-12-01", "2027-01-09"] },
  Bo: { owedCents: 5_000, dates: ["2026-11-01", "2027-01-04", "2027-01-04"] },
  Cy: { dates: [] },
  Dana: { owedCents: 9_000, dates: ["2027-02-01"] },
};

let services;
beforeEach(async () => {
  services = await createTestServices();
  for (const [name, { owedCents, dates }] of Object.entries(CLIENTS)) {
    const clientId = await clientApi.createClient(services, { name });
    for (const date of dates)
      await createTestJob(services, { clientId, startAt: toTestInstant("10:00", date) });
    if (owedCents)
      await createIssuedTestInvoice(services, {
        clientId,
        lines: [buildLine(owedCents)],
        taxPct: 0,
      });
  }
});

test.each([
  [{ sort: "name" }, ["Ana", "Bo", "Cy", "Dana"]],
  [{ sort: "balance" }, ["Dana", "Bo", "Ana", "Cy"]],
  [{ sort: "lastJob" }, ["Bo", "Ana", "Cy", "Dana"]],
  [{ sort: "balance", query: "ana" }, ["Dana", "Ana"]],
  [{ sort: "lastJob", query: "ana" }, ["Ana", "Dana"]],
  [{ sort: "lastJob", isArchived: true }, []],
])("pages %j with each client once", async (options, expectedNames) => {
  const pages = await Promise.all(
    [0, 3].map((offset) =>
      clientOverviewApi.listClients(services, { ...options, limit: 3, offset }),
    ),
  );
  expect(pages.flat().map(({ name }) => name)).toEqual(expectedNames);
});

test("a row has the balance, and the last and next job", async () => {
  expect(await clientOverviewApi.listClients(services, { limit: 2 })).toMatchObject([
    {
      balanceCents: 0,
      lastJobAt: toTestInstant("10:00", "2026-12-01"),
      nextJobAt: toTestInstant("10:00", "2027-01-09"),
    },
    { balanceCents: 5_000, lastJobAt: toTestInstant("10:00", "2027-01-04"), nextJobAt: null },
  ]);
});

describe("the next visit includes", () => {
  let clientId;
  beforeEach(async () => {
    clientId = await clientApi.createClient(services, { name: "Eve" });
  });
  const readNextJobAt = async () =>
    (await clientOverviewApi.listClients(services, { limit: 1, query: "eve" }))[0].nextJobAt;

  test("a pending occurrence outside time off", async () => {
    const jobId = await createTestRecurrence(services, { clientId, rule: "monthly", interval: 3 });
    expect(await readNextJobAt()).toBe(toTestInstant("09:00", "2027-01-12"));
    await jobApi.cancelJob(services, jobId);
    expect(await readNextJobAt()).toBe(Date.parse("2027-04-12T09:00-07:00"));
    await timeOffApi.createPeriod(services, { startDate: "2027-04-10", endDate: "2027-04-15" });
    expect(await readNextJobAt()).toBe(Date.parse("2027-07-12T09:00-07:00"));
  });

  test("a pending turnover", async () => {
    await createScheduleRecords(services, clientId);
    const jobId = await services.database.getValue(
      "SELECT id FROM jobs WHERE clientId = ? ORDER BY startAt",
      [clientId],
    );
    await bookingApi.deleteBooking(services, { jobId }, "future");
    expect(new Date(await readNextJobAt()).toDateString()).toBe("Wed Aug 04 2027");
  });
});
