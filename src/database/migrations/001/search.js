// Substring search reads every candidate, so these covering indexes keep it off the wide rows.
export default `
  CREATE INDEX clientsForSearch ON clients (searchText, id);
  CREATE INDEX jobsForSearch ON jobs (startAt, clientId, searchText);
  CREATE INDEX invoicesForSearch ON invoices (createdAt, clientId, searchText);
  CREATE INDEX estimatesForSearch ON estimates (createdAt, clientId, searchText);
`;
