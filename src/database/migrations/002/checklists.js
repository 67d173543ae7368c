const tablesSql = `
  -- Custom templates only: the built-in ones are constants.
  CREATE TABLE checklistTemplates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    itemsJson TEXT NOT NULL CHECK (json_valid(itemsJson)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER
  ) STRICT;

  CREATE TABLE checklistItems (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    heading TEXT,
    isRequired INTEGER NOT NULL,
    isDone INTEGER NOT NULL DEFAULT 0,
    -- Not NULL for an item that could not be done. It suspends isRequired.
    skipReason TEXT CHECK (skipReason IS NULL OR NOT isDone),
    -- Added or edited on the job itself, so a change of template keeps it.
    isCustom INTEGER NOT NULL DEFAULT 0,
    -- The template's text of an edited item, so that the template does not add the item again.
    templateText TEXT,
    sortIndex INTEGER NOT NULL
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX checklistItemsByJob ON checklistItems (jobId, sortIndex);
`;

export default { tablesSql, indexesSql };
