/** One line that distinguishes clients with the same name. */
const formatClientSummary = ({ address, phone, email }) =>
  address?.replace(/\s*\n\s*/g, ", ") ?? phone ?? email;

export default formatClientSummary;
