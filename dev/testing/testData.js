// Shared by the unit and the end-to-end tests.
export const TEST_TIME_ZONE = "America/Los_Angeles";
export const TEST_DATE = "2027-01-07";

export const TEST_PROFILE = {
  name: "Bright Line Exterior Care",
  currency: "USD",
  countryCode: "US",
  stateCode: "CA",
};
