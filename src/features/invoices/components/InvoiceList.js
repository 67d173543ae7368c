import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { EmptyState, FilterChips, FloatingButton, PagedList } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { INVOICE_FILTERS, INVOICE_STATUS_CONFIG } from "../constants.js";
import useInvoices from "../hooks/useInvoices.js";
import useInvoiceSummary from "../hooks/useInvoiceSummary.js";
import InvoiceCard from "./InvoiceCard.js";
import ReceivablesHero from "./ReceivablesHero.js";

const listFilterOptions = (summary) => [
  { value: "all", label: "All" },
  ...Object.entries(INVOICE_FILTERS).map(([value, { countKey }]) => ({
    value,
    label: INVOICE_STATUS_CONFIG[value].label,
    count: summary[countKey],
    countColor: value === "overdue" ? "dangerText" : undefined,
  })),
];

// "All" is empty only for the moment in which the previous filter's rows are still shown.
const FilterEmptyState = ({ filter }) =>
  filter === "all" ? null : (
    <EmptyState
      icon={filter === "overdue" ? "checkmark-done-outline" : "receipt-outline"}
      title={`No ${INVOICE_STATUS_CONFIG[filter].label.toLowerCase()} invoices`}
      message={INVOICE_FILTERS[filter].emptyMessage}
    />
  );

/** The Invoices segment of the Money tab. */
const InvoiceList = ({ filter, onFilterChange }) => {
  const { openInvoice } = useRecordNavigation();
  const renderInvoice = useCallback(
    ({ item }) => <InvoiceCard invoice={item} onPress={openInvoice} />,
    [openInvoice],
  );
  const navigation = useNavigation();
  const { data: summary } = useInvoiceSummary();
  const query = useInvoices({ filter });
  const hasInvoices = summary?.invoiceCount > 0;
  const createAction = {
    label: "New invoice",
    icon: "add",
    onPress: () => navigation.navigate(ROUTES.INVOICE_EDITOR),
  };

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderInvoice}
        header={
          hasInvoices ? (
            <>
              <ReceivablesHero
                summary={summary}
                onPressDetails={() => navigation.navigate(ROUTES.RECEIVABLES)}
              />
              <FilterChips
                label="Invoice status"
                options={listFilterOptions(summary)}
                value={filter}
                onChange={onFilterChange}
              />
            </>
          ) : null
        }
        emptyState={
          hasInvoices ? (
            <FilterEmptyState filter={filter} />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No invoices yet"
              message="Invoice a finished job, or start one here, and see who owes you what."
              actions={[createAction]}
            />
          )
        }
      />
      {hasInvoices ? <FloatingButton {...createAction} /> : null}
    </>
  );
};

export default InvoiceList;
