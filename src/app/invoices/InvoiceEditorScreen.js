import { QueryBoundary } from "../../components/index.js";
import { confirmExportedYearChange } from "../../features/exportHistory/index.js";
import {
  getInvoiceValues,
  invoiceApi,
  isPricingLocked,
  listEditedDates,
  PRICING_LOCKED_MESSAGE,
  useInvoice,
} from "../../features/invoices/index.js";
import {
  buildNewInvoiceForm,
  InvoiceForm,
  useJobBilling,
} from "../../features/jobBilling/index.js";
import { useDefaultPricing } from "../../features/pricing/index.js";
import ROUTES from "../../routes/routeNames.js";

const NewInvoiceForm = ({ navigation, clientId, job, pricing }) => {
  const { defaultValues, firstLine } = buildNewInvoiceForm({
    clientId,
    job,
    pricing,
  });
  const { isExtras } = defaultValues;

  return (
    <InvoiceForm
      title={isExtras ? "Invoice extras" : "New invoice"}
      notice={
        isExtras
          ? `“${job.title}” ${job.isInvoiced ? "already has an invoice. This second" : "itself is invoiced separately. This"} one is for extra work.`
          : null
      }
      firstLine={firstLine}
      defaultValues={defaultValues}
      onSubmit={async (services, values) => {
        const invoiceId = await invoiceApi.createInvoice(services, values);
        navigation.replace(ROUTES.INVOICE_DETAIL, { invoiceId });
      }}
    />
  );
};

const BlankInvoiceForm = ({ navigation, clientId }) => (
  <QueryBoundary query={useDefaultPricing(clientId)} screenTitle="New invoice">
    {(pricing) => <NewInvoiceForm navigation={navigation} clientId={clientId} pricing={pricing} />}
  </QueryBoundary>
);

const JobInvoiceForm = ({ navigation, jobId }) => {
  const query = useJobBilling(jobId);
  return (
    <QueryBoundary query={query} screenTitle="New invoice">
      {(job) => <NewInvoiceForm navigation={navigation} job={job} />}
    </QueryBoundary>
  );
};

const SavedInvoiceForm = ({ navigation, invoiceId }) => {
  const query = useInvoice(invoiceId);
  return (
    <QueryBoundary query={query} screenTitle="Edit invoice">
      {(invoice) => (
        <InvoiceForm
          invoice={invoice}
          title={`Edit ${invoice.number ?? "draft"}`}
          notice={isPricingLocked(invoice) ? PRICING_LOCKED_MESSAGE : null}
          defaultValues={{ ...getInvoiceValues(invoice), isUpdatingParties: true }}
          onSubmit={async (services, values) => {
            if (!(await confirmExportedYearChange(services, listEditedDates(invoice, values))))
              return;
            await invoiceApi.updateInvoice(services, invoiceId, values);
            navigation.goBack();
          }}
        />
      )}
    </QueryBoundary>
  );
};

const InvoiceEditorScreen = ({ navigation, route }) => {
  const { invoiceId, jobId, clientId } = route.params ?? {};
  if (invoiceId) return <SavedInvoiceForm navigation={navigation} invoiceId={invoiceId} />;
  if (jobId) return <JobInvoiceForm navigation={navigation} jobId={jobId} />;
  return <BlankInvoiceForm navigation={navigation} clientId={clientId} />;
};

export default InvoiceEditorScreen;
