/** A row of invoices or estimates, with `lines` and `parties`, which is null until issue or signing. */
const parseDocumentRow = ({ linesJson, partiesJson, ...columns }) => ({
  ...columns,
  lines: JSON.parse(linesJson),
  parties: JSON.parse(partiesJson),
});

export default parseDocumentRow;
