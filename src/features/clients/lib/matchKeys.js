import { buildSearchText } from "../../../helpers/searchText.js";
import { extractDigits } from "../../contact/lib/phoneNumbers.js";

/** Equal for one number with and without its country code or trunk prefix. */
export const getPhoneKey = (phone) => extractDigits(phone).slice(-9);

/** The client's fields in the form in which they are compared to find duplicates. */
export const buildMatchKeys = ({ name, phone, email, address }) => ({
  name: buildSearchText(name) || name,
  phone: phone ? getPhoneKey(phone) : null,
  email: email?.toLowerCase() ?? null,
  address: buildSearchText(address),
});
