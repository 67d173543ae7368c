export default `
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
    reminderDaysJson TEXT NOT NULL DEFAULT '[3,7,14]' CHECK (json_valid(reminderDaysJson)),
    isReminderEnabled INTEGER NOT NULL DEFAULT 1,
    isLockEnabled INTEGER NOT NULL DEFAULT 0,
    isCalendarSyncEnabled INTEGER NOT NULL DEFAULT 0,
    calendarId TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;
`;
