import { toInstant } from "../../../helpers/dates.js";
import { describePlanStatus, describePurchaseTerms, describeUsage } from "./planText.js";

const SUBSCRIPTION = {
  isPro: true,
  plan: "monthly",
  isActive: true,
  expiresAt: toInstant("2027-02-06"),
};

test.each([
  ["2027-02-05", {}, /^Paid through February 6, 2027/],
  ["2027-02-07", {}, /^Pro stops on February 20, 2027/],
  ["2027-02-21", { isPro: false }, /^Pro is paused/],
  ["2027-02-07", { isPro: false, isActive: false }, /^Your Pro plan has ended/],
])("the status on %s with %j", (date, overrides, expectedPattern) => {
  expect(describePlanStatus({ ...SUBSCRIPTION, ...overrides }, toInstant(date))).toMatch(
    expectedPattern,
  );
});

test("usage never reads as more than its quota", () => {
  expect([9, 10, 15].map((count) => describeUsage("jobs", count, false))).toEqual([
    "9 of 10",
    "None left this month",
    "None left this month",
  ]);
});

test("the terms have the store's price and trial", () => {
  expect(describePurchaseTerms({ plan: "yearly", displayPrice: "£69.99", trialDays: 7 })).toMatch(
    /^Free for 7 days, then £69.99 a year.*renews unless you cancel/,
  );
});
