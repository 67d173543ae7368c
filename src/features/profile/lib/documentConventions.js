import { joinDetails } from "../../../helpers/text.js";
import { getTaxRegion } from "./taxRegions.js";

// How each country of TAX_REGIONS writes numbers and names things on a document.

const DECIMAL_COMMA_COUNTRIES = "AT BE BR DE DK ES FI FR GR IT NL NO PL PT SE".split(" ");
const MIXED_SEPARATOR_COUNTRIES = ["CA", "CH", "ZA", "ZZ"];

// Elsewhere the number is named after the region's tax.
const TAX_NUMBER_LABELS = {
  US: "Tax ID",
  AE: "TRN",
  AU: "ABN",
  BR: "CNPJ",
  IN: "GSTIN",
  MX: "RFC",
  PH: "TIN",
};

/** "." or ",", or null where both are in use. */
export const getDecimalSeparator = ({ countryCode }) => {
  if (MIXED_SEPARATOR_COUNTRIES.includes(countryCode)) return null;
  return DECIMAL_COMMA_COUNTRIES.includes(countryCode) ? "," : ".";
};

export const getTaxNumberLabel = (business) =>
  TAX_NUMBER_LABELS[business.countryCode] ?? `${getTaxRegion(business).taxLabel} number`;

export const getLicenseLabel = ({ countryCode }) => (countryCode === "US" ? "License" : "Licence");

/** "License 104422 · Tax ID 12-3456789", or "" when the business has neither number. */
export const formatRegistrationNumbers = (business) =>
  joinDetails(
    business.licenseNumber && `${getLicenseLabel(business)} ${business.licenseNumber}`,
    business.taxNumber && `${getTaxNumberLabel(business)} ${business.taxNumber}`,
  );

export const getInvoiceTitle = ({ countryCode }, taxCents) =>
  countryCode === "AU" && taxCents > 0 ? "Tax invoice" : "Invoice";
