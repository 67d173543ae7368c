export const formatTaxability = ({ taxable }) => (taxable ? "Taxable" : "No tax");
