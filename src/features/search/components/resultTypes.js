import { ClientCard } from "../../clients/index.js";
import { EstimateCard } from "../../estimates/index.js";
import { ExpenseCard } from "../../expenses/index.js";
import { InvoiceCard } from "../../invoices/index.js";
import { JobCard } from "../../jobs/index.js";

/** The second argument of `renderCard` is the result of useRecordNavigation. */
const RESULT_TYPES = {
  clients: {
    label: "Clients",
    renderCard: (record, { openClient }) => <ClientCard client={record} onPress={openClient} />,
  },
  jobs: {
    label: "Jobs",
    renderCard: (record, { openJob }) => <JobCard job={record} onPress={openJob} />,
  },
  invoices: {
    label: "Invoices",
    renderCard: (record, { openInvoice }) => <InvoiceCard invoice={record} onPress={openInvoice} />,
  },
  estimates: {
    label: "Estimates",
    renderCard: (record, { openEstimate }) => (
      <EstimateCard estimate={record} onPress={openEstimate} />
    ),
  },
  expenses: {
    label: "Expenses",
    renderCard: (record, { openExpense }) => <ExpenseCard expense={record} onPress={openExpense} />,
  },
};

export default RESULT_TYPES;
