import { useEffect, useRef } from "react";
import { useAction, useCurrency } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatCount } from "../../../helpers/text.js";
import cancelledJobApi from "../api/cancelledJobApi.js";
import resolveCancelledJobInvoice from "../components/resolveCancelledJobInvoice.js";

const useCancelledJobInvoices = () => {
  const { formatAmount } = useCurrency();
  const { data: invoices } = useDatabaseQuery(
    ["cancelledJobInvoices"],
    cancelledJobApi.listInvoices,
  );
  const resolveAction = useAction(async (services, pendingInvoices) => {
    for (const invoice of pendingInvoices)
      await resolveCancelledJobInvoice(services, invoice, formatAmount);
  });
  return { invoices, resolveInvoices: resolveAction.run };
};

/** Asks about the invoice of each job that gets cancelled, whichever screen cancels it. */
export const useCancelledJobPrompt = () => {
  const { invoices, resolveInvoices } = useCancelledJobInvoices();
  const previousJobIdsRef = useRef(null);
  useEffect(() => {
    if (!invoices) return;
    const previousJobIds = previousJobIdsRef.current;
    previousJobIdsRef.current = invoices.map(({ jobId }) => jobId);
    if (previousJobIds)
      resolveInvoices(invoices.filter(({ jobId }) => !previousJobIds.includes(jobId)));
  }, [invoices, resolveInvoices]);
};

/** Today's item for those invoices that are still owed. */
export const useCancelledJobItems = () => {
  const { invoices = [], resolveInvoices } = useCancelledJobInvoices();
  const owedInvoices = invoices.filter(({ number, balanceCents }) => number && balanceCents > 0);
  if (owedInvoices.length === 0) return [];
  return [
    {
      key: "cancelledJobInvoices",
      icon: "close-circle",
      tone: "warning",
      title: `${formatCount(owedInvoices.length, "cancelled job is", "cancelled jobs are")} still billed`,
      subtitle: owedInvoices.map(({ number }) => number).join(", "),
      onPress: () => resolveInvoices(owedInvoices),
    },
  ];
};
