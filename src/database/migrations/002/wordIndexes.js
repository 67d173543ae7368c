const SEARCHED_TABLES = ["jobs", "invoices", "estimates", "expenses"];

const tablesSql = `
  -- The distinct words of each table's searchText. Every digit is written as 0, so that invoice
  -- and house numbers add few rows.
  CREATE TABLE searchWords (
    tableName TEXT NOT NULL,
    word TEXT NOT NULL,
    useCount INTEGER NOT NULL,
    PRIMARY KEY (tableName, word)
  ) STRICT, WITHOUT ROWID;

  -- The words of clients.lookupText. No foreign key, which a merge of clients would follow.
  CREATE TABLE clientLookupWords (
    word TEXT NOT NULL,
    clientId TEXT NOT NULL,
    PRIMARY KEY (word, clientId)
  ) STRICT, WITHOUT ROWID;
`;

const buildWordsSql = (textSql) =>
  `json_each('[' || replace(json_quote(${textSql}), ' ', '","') || ']')`;

const buildMaskedWordsSql = (textSql) =>
  buildWordsSql(
    [..."123456789"].reduce((sql, digit) => `replace(${sql}, '${digit}', '0')`, textSql),
  );

/**
 * Indexes the present rows of `table`, and creates its triggers. `buildInsertSql(fromSql)` indexes
 * the row NEW, and `deleteSql` removes the row OLD.
 */
const buildIndexSql = ({ table, column, buildInsertSql, deleteSql }) => `
  ${buildInsertSql(`${table} AS NEW,`)}
  CREATE TRIGGER ${table}_${column}_insert AFTER INSERT ON ${table} BEGIN ${buildInsertSql("")} END;
  CREATE TRIGGER ${table}_${column}_delete AFTER DELETE ON ${table} BEGIN ${deleteSql} END;
  CREATE TRIGGER ${table}_${column}_update AFTER UPDATE OF ${column} ON ${table}
    WHEN OLD.${column} != NEW.${column}
    BEGIN ${deleteSql} ${buildInsertSql("")} END;`;

// SQLite needs the WHERE clause to parse an upsert from a SELECT.
const buildCountSql = (table, fromSql, row, increment) => `
  INSERT INTO searchWords SELECT '${table}', value, ${increment}
  FROM ${fromSql} ${buildMaskedWordsSql(`${row}.searchText`)} WHERE true
  ON CONFLICT DO UPDATE SET useCount = useCount + excluded.useCount;`;

const buildSearchWordsSql = (table) =>
  buildIndexSql({
    table,
    column: "searchText",
    buildInsertSql: (fromSql) => buildCountSql(table, fromSql, "NEW", 1),
    deleteSql: buildCountSql(table, "", "OLD", -1),
  });

const indexesSql = `
  ${SEARCHED_TABLES.map(buildSearchWordsSql).join("")}
  CREATE TRIGGER searchWords_unused AFTER UPDATE ON searchWords WHEN NEW.useCount = 0
    BEGIN DELETE FROM searchWords WHERE tableName = NEW.tableName AND word = NEW.word; END;

  ${buildIndexSql({
    table: "clients",
    column: "lookupText",
    buildInsertSql: (fromSql) => `INSERT OR IGNORE INTO clientLookupWords
      SELECT value, NEW.id FROM ${fromSql} ${buildWordsSql("NEW.lookupText")};`,
    deleteSql: `DELETE FROM clientLookupWords
      WHERE clientId = OLD.id AND word IN (SELECT value FROM ${buildWordsSql("OLD.lookupText")});`,
  })}
`;

export default { tablesSql, indexesSql };
