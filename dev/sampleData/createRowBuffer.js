/** Collects rows by table for bulk insertion. The rows of one table must have the same columns. */
const createRowBuffer = () => {
  const rowsByTable = new Map();
  return {
    addRow: (table, row) => {
      if (!rowsByTable.has(table)) rowsByTable.set(table, []);
      rowsByTable.get(table).push(row);
      return row;
    },
    flushRows: async (transaction) => {
      for (const [table, rows] of rowsByTable) await transaction.insertRows(table, rows.splice(0));
    },
  };
};

export default createRowBuffer;
