import { ClientCard } from "../../clients/index.js";
import { EstimateCard } from "../../estimates/index.js";
import { InvoiceCard } from "../../invoices/index.js";
import { JobCard } from "../../jobs/index.js";

const RESULT_TYPES = {
  clients: { label: "Clients", renderCard: (record) => <ClientCard client={record} /> },
  jobs: { label: "Jobs", renderCard: (record) => <JobCard job={record} /> },
  invoices: { label: "Invoices", renderCard: (record) => <InvoiceCard invoice={record} /> },
  estimates: { label: "Estimates", renderCard: (record) => <EstimateCard estimate={record} /> },
};

export default RESULT_TYPES;
