import { toLocalDateTime } from "../../../helpers/dates.js";

const tablesSql = `
  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    propertyId TEXT REFERENCES properties (id) ON DELETE SET NULL,
    title TEXT NOT NULL,
    -- NULL unless the user typed another than the default: the property's, else the client's.
    address TEXT,
    -- The default address when the job started, which it keeps.
    startedAddress TEXT,
    startAt INTEGER NOT NULL,
    -- At most 30 days, so that a range query can bound startAt on both sides.
    endAt INTEGER NOT NULL CHECK (endAt - startAt BETWEEN 1 AND 30 * 86400000),
    -- The wall-clock times as booked, which a job keeps in any time zone until it starts.
    localStartTime TEXT CHECK (localStartTime IS strftime('%Y-%m-%dT%H:%M', localStartTime)),
    localEndTime TEXT CHECK (localEndTime IS strftime('%Y-%m-%dT%H:%M', localEndTime)),
    status TEXT NOT NULL DEFAULT 'scheduled'
      CHECK (status IN ('scheduled', 'in_progress', 'completed', 'cancelled')),
    priceCents INTEGER CHECK (priceCents >= 0),
    -- Not NULL for a job that is billed by its time entries.
    hourlyRateCents INTEGER CHECK (hourlyRateCents > 0),
    -- The base charge while the job is cancelled.
    cancellationFeeCents INTEGER CHECK (cancellationFeeCents > 0),
    templateId TEXT,
    recurrenceId TEXT REFERENCES recurrences (id) ON DELETE SET NULL,
    -- The date of the recurrence that the job represents, wherever it was moved.
    occurrenceDate TEXT,
    -- The time off that cancelled the job. Removing that time off restores it.
    timeOffPeriodId TEXT REFERENCES timeOffPeriods (id) ON DELETE SET NULL,
    notes TEXT,
    startedAt INTEGER,
    completedAt INTEGER,
    -- True while an invoice that is not void bills its base charge. Kept by triggers of billedSources.
    isInvoiced INTEGER NOT NULL DEFAULT 0,
    -- True while one of its time entries is on no invoice. Kept by triggers, for a partial index.
    hasUnbilledTime INTEGER NOT NULL DEFAULT 0,
    -- The user marked the job as needing no invoice.
    isInvoiceSkipped INTEGER NOT NULL DEFAULT 0,
    -- The user marked the job as needing no trip.
    isTripSkipped INTEGER NOT NULL DEFAULT 0,
    isReturnTripSkipped INTEGER NOT NULL DEFAULT 0,
    -- Skipped before it was generated. It consumes the job quota when it is restored.
    isQuotaDeferred INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (recurrenceId, occurrenceDate),
    CHECK (priceCents IS NULL OR hourlyRateCents IS NULL)
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX jobsByStart ON jobs (startAt, endAt);
  CREATE INDEX jobsByClient ON jobs (clientId, startAt);
  CREATE INDEX openJobs ON jobs (startAt, endAt, status)
    WHERE status IN ('scheduled', 'in_progress');
  CREATE INDEX uninvoicedJobsByClient ON jobs (clientId, startAt)
    WHERE status = 'completed' AND isInvoiced = 0 AND isInvoiceSkipped = 0;
  CREATE INDEX uninvoicedJobs ON jobs (startAt, priceCents)
    WHERE status = 'completed' AND isInvoiced = 0 AND isInvoiceSkipped = 0;
  CREATE INDEX unbilledHourlyJobs ON jobs (id) WHERE status = 'completed' AND isInvoiceSkipped = 0
    AND hourlyRateCents IS NOT NULL AND (isInvoiced = 0 OR hasUnbilledTime = 1);
  CREATE INDEX unbilledFees ON jobs (id) WHERE cancellationFeeCents IS NOT NULL AND isInvoiced = 0;
  CREATE INDEX jobsByProperty ON jobs (propertyId, startAt) WHERE propertyId IS NOT NULL;
  CREATE INDEX jobsByTimeOff ON jobs (timeOffPeriodId) WHERE timeOffPeriodId IS NOT NULL;
  -- Its first column must equal WORKED_AT_SQL of the missing trips.
  CREATE INDEX drivenJobs ON jobs (
    iif(completedAt - startedAt >= 600000, startedAt, min(startAt, completedAt)),
    startAt, startedAt, completedAt, isReturnTripSkipped, id
  ) WHERE status = 'completed' AND isTripSkipped = 0;
  CREATE INDEX jobsWithSkippedTrips ON jobs (startAt) WHERE isTripSkipped OR isReturnTripSkipped;
  CREATE INDEX jobsForSearch ON jobs (startAt, clientId, propertyId, searchText);
`;

const UNSTARTED_SQL = "status IN ('scheduled', 'cancelled') AND startedAt IS NULL";

const convertRows = async (transaction) => {
  const jobs = await transaction.getAll(
    `SELECT id, startAt, endAt FROM jobs WHERE ${UNSTARTED_SQL}`,
  );
  const localTimes = jobs.map((job) => [job.id, ...[job.startAt, job.endAt].map(toLocalDateTime)]);
  await transaction.run(
    `UPDATE jobs SET localStartTime = times.value ->> 1, localEndTime = times.value ->> 2
     FROM json_each(?) AS times WHERE jobs.id = times.value ->> 0`,
    [JSON.stringify(localTimes)],
  );
  await transaction.run(
    `UPDATE jobs SET address = nullif(jobs.address, clients.address),
       startedAddress = iif(${UNSTARTED_SQL}, NULL, clients.address)
     FROM clients WHERE clients.id = clientId`,
  );
};

export default { tablesSql, convertRows, indexesSql };
