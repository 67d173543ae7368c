import { formatLongDate, formatShortDate } from "../../../../helpers/dates.js";
import { formatDistance } from "../../../trips/lib/miles.js";
import { formatLine, LINE_COLUMN } from "./buildTable.js";

const MISSING_VALUE_TEXT = "Not entered";

/** It has no row, and is not printed, in a year without trips or readings. */
export const defineVehicleTable = ({ region, unit, summary: { vehicle, mileage } }) => {
  const formatMiles = (miles) =>
    miles === null ? MISSING_VALUE_TEXT : formatDistance(miles, unit);
  const { inServiceDate, totalMiles, isTotalTooLow } = vehicle;
  const rows = [
    [
      "Placed in service for the business",
      formatLine("43"),
      inServiceDate ? formatLongDate(inServiceDate) : MISSING_VALUE_TEXT,
    ],
    ["Odometer at the start of the year", "", formatMiles(vehicle.startMiles)],
    ["Odometer at the end of the year", "", formatMiles(vehicle.endMiles)],
    ["Total driven", "", formatMiles(totalMiles)],
    ["Business", formatLine("44a"), formatMiles(mileage.miles)],
    ["Commuting", formatLine("44b"), formatMiles(vehicle.commutingMiles)],
    ["Other", formatLine("44c"), formatMiles(vehicle.otherMiles)],
    totalMiles > 0 &&
      !isTotalTooLow && ["Business use", "", `${((100 * mileage.miles) / totalMiles).toFixed(1)}%`],
  ];
  return {
    heading: region.usesIrsRules ? "Vehicle (Schedule C, Part IV)" : "Vehicle",
    columns: { Item: null, [LINE_COLUMN]: 90, Figure: 150 },
    rows: mileage.tripCount > 0 || totalMiles !== null ? rows : [],
  };
};

export const definePeriodTable = ({ region, summary }) => {
  const buildRow = ({
    label,
    endDate,
    dueDate,
    grossReceiptsCents,
    deductionCents,
    profitCents,
  }) => [
    dueDate ? `${label}, due ${formatShortDate(dueDate, endDate)}` : label,
    grossReceiptsCents,
    deductionCents,
    profitCents,
  ];
  return {
    heading: region.usesIrsRules ? "Profit by estimated tax period" : "Profit by quarter",
    columns: { Period: null, "Gross receipts": 120, Deductions: 120, Profit: 110 },
    rows: summary.periods.map(buildRow),
    totalRow: buildRow({ ...summary, ...summary.income, label: "Full year" }),
  };
};
