// PENDING
const useJobInvoiceAction = () => ({ label: "Create invoice", run: () => {}, isPending: false });

export default useJobInvoiceAction;
