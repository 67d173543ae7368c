import { copyRows } from "../replaceSchema.js";

const tablesSql = `
  CREATE TABLE savedLineItems (
    id TEXT PRIMARY KEY,
    description TEXT NOT NULL,
    unit TEXT,
    unitPriceCents REAL NOT NULL CHECK (unitPriceCents >= 0),
    isTaxable INTEGER NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;

  CREATE TABLE estimates (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    -- The estimate that this one supersedes once it is signed.
    revisedEstimateId TEXT REFERENCES estimates (id) ON DELETE SET NULL,
    isChangeOrder INTEGER NOT NULL DEFAULT 0,
    isDeclined INTEGER NOT NULL DEFAULT 0,
    isSuperseded INTEGER NOT NULL DEFAULT 0,
    -- Both are kept by the triggers of billedSources, so that status can be indexed.
    isInvoiced INTEGER NOT NULL DEFAULT 0,
    hasVoidInvoice INTEGER NOT NULL DEFAULT 0,
    status TEXT GENERATED ALWAYS AS (CASE
      WHEN isSuperseded THEN 'superseded'
      WHEN isDeclined THEN 'declined'
      WHEN isInvoiced OR hasVoidInvoice THEN 'converted'
      WHEN signedAt IS NOT NULL THEN 'accepted'
      WHEN sentAt IS NOT NULL THEN 'sent'
      ELSE 'draft' END) STORED,
    number TEXT NOT NULL UNIQUE,
    discountType TEXT NOT NULL CHECK (discountType IN ('pct', 'amount')),
    discountValue REAL NOT NULL CHECK (discountValue >= 0),
    taxPct REAL NOT NULL CHECK (taxPct BETWEEN 0 AND 100),
    isTaxIncluded INTEGER NOT NULL DEFAULT 0,
    subtotalCents INTEGER NOT NULL,
    discountCents INTEGER NOT NULL,
    taxCents INTEGER NOT NULL,
    totalCents INTEGER NOT NULL
      CHECK (totalCents = subtotalCents - discountCents + iif(isTaxIncluded, 0, taxCents)),
    depositType TEXT NOT NULL DEFAULT 'pct' CHECK (depositType IN ('pct', 'amount')),
    depositValue REAL NOT NULL DEFAULT 0 CHECK (depositValue >= 0),
    depositCents INTEGER NOT NULL DEFAULT 0,
    signerName TEXT,
    signedAt INTEGER,
    -- What the signer of a revision or change order saw: the total before it, and the part replaced.
    earlierTotalCents INTEGER,
    replacedTotalCents INTEGER,
    sentAt INTEGER,
    followedUpAt INTEGER,
    validUntilDate TEXT,
    createdAt INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT,
    terms TEXT,
    linesJson TEXT NOT NULL CHECK (json_valid(linesJson)),
    -- The business and the client as they were at signing.
    partiesJson TEXT CHECK (partiesJson IS NULL OR json_valid(partiesJson)),
    logoFile TEXT,
    signatureFile TEXT
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX savedLineItemsBySearchText ON savedLineItems (searchText);

  CREATE INDEX estimatesByClient ON estimates (clientId, createdAt);
  CREATE INDEX estimatesByJob ON estimates (jobId, createdAt);
  CREATE INDEX estimatesByStatus ON estimates (status, createdAt);
  CREATE INDEX estimatesByCreation ON estimates (createdAt);
  CREATE INDEX estimatesByRevised ON estimates (revisedEstimateId)
    WHERE revisedEstimateId IS NOT NULL;
  CREATE INDEX unansweredEstimates ON estimates (sentAt) WHERE status = 'sent';
  CREATE INDEX unbilledEstimates ON estimates (jobId)
    WHERE status IN ('accepted', 'converted') AND isInvoiced = 0;
  CREATE INDEX estimatesWithoutJob ON estimates (clientId) WHERE jobId IS NULL;
  CREATE INDEX estimatesForSearch ON estimates (createdAt, clientId, searchText);
`;

const convertRows = (transaction) =>
  copyRows(transaction, "estimates", {
    isDeclined: "status = 'declined'",
    // Version 1 has no time of sending.
    sentAt: "iif(status = 'sent', createdAt, NULL)",
  });

export default { tablesSql, convertedTables: ["estimates"], convertRows, indexesSql };
