import { toSingleLine } from "../../../helpers/text.js";

/** One line that distinguishes clients with the same name. */
const formatClientSummary = ({ address, phone, email }) => toSingleLine(address) ?? phone ?? email;

export default formatClientSummary;
