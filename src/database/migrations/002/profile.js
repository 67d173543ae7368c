const tablesSql = `
  CREATE TABLE businessProfile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    logoFile TEXT,
    phone TEXT,
    email TEXT,
    address TEXT,
    brandColor TEXT NOT NULL DEFAULT '#0F5C8C',
    currency TEXT NOT NULL,
    countryCode TEXT NOT NULL,
    stateCode TEXT,
    defaultTaxPct REAL NOT NULL DEFAULT 0 CHECK (defaultTaxPct BETWEEN 0 AND 100),
    defaultDueDays INTEGER NOT NULL DEFAULT 14 CHECK (defaultDueDays >= 0),
    defaultTheme TEXT NOT NULL DEFAULT 'classic'
      CHECK (defaultTheme IN ('classic', 'modern', 'bold', 'minimal')),
    invoicePrefix TEXT NOT NULL DEFAULT 'INV-',
    nextInvoiceNo INTEGER NOT NULL DEFAULT 1 CHECK (nextInvoiceNo >= 1),
    numberPadding INTEGER NOT NULL DEFAULT 4 CHECK (numberPadding BETWEEN 0 AND 10),
    nextEstimateNo INTEGER NOT NULL DEFAULT 1 CHECK (nextEstimateNo >= 1),
    paymentInstructions TEXT,
    paymentLink TEXT,
    reviewLink TEXT,
    licenseNumber TEXT,
    taxNumber TEXT,
    defaultTerms TEXT,
    waiverText TEXT,
    isTaxIncludedByDefault INTEGER NOT NULL DEFAULT 0,
    isLaborTaxable INTEGER NOT NULL DEFAULT 1,
    hourlyRateCents INTEGER CHECK (hourlyRateCents >= 0),
    -- Only the templates that the user edited, by name.
    messageTemplatesJson TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(messageTemplatesJson)),
    setAsidePct REAL CHECK (setAsidePct BETWEEN 0 AND 100),
    isTaxReminderEnabled INTEGER NOT NULL DEFAULT 0,
    isMissingTripCheckEnabled INTEGER NOT NULL DEFAULT 1,
    -- Whether a day's first and last legs are logged. NULL until the user has been asked.
    commutePolicy TEXT CHECK (commutePolicy IN ('include', 'exclude')),
    vehicleInServiceDate TEXT,
    reminderDaysJson TEXT NOT NULL DEFAULT '[3,7,14]' CHECK (json_valid(reminderDaysJson)),
    isReminderEnabled INTEGER NOT NULL DEFAULT 1,
    isLockEnabled INTEGER NOT NULL DEFAULT 0,
    isCalendarSyncEnabled INTEGER NOT NULL DEFAULT 0,
    calendarId TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    plan TEXT NOT NULL CHECK (plan IN ('free', 'monthly', 'yearly', 'lifetime')),
    isActive INTEGER NOT NULL,
    expiresAt INTEGER,
    isInTrial INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE usageCounters (
    monthKey TEXT PRIMARY KEY,
    jobsCreated INTEGER NOT NULL DEFAULT 0 CHECK (jobsCreated >= 0),
    pdfsGenerated INTEGER NOT NULL DEFAULT 0 CHECK (pdfsGenerated >= 0)
  ) STRICT;
`;

export default { tablesSql };
