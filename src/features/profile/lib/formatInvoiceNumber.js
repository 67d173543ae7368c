/** The number that the next issued invoice gets. */
const formatInvoiceNumber = ({ invoicePrefix, nextInvoiceNo, numberPadding }) =>
  invoicePrefix + String(nextInvoiceNo).padStart(numberPadding, "0");

export default formatInvoiceNumber;
