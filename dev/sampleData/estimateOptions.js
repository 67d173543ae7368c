const buildOption = (optionType, description, unitPriceCents, quantity) => ({
  description,
  qty: 1,
  unitPriceCents,
  taxable: true,
  optionType,
  ...quantity,
});

/** Three choices, then two add-ons. */
export const OPTION_LINES = [
  buildOption("choice", "Wash\nDriveway and front path", 18_000),
  buildOption("choice", "Wash and seal", 17.5, { qty: 2400, unit: "sq ft" }),
  buildOption("choice", "Full restore\nCrack repair, wash and two coats", 64_000),
  buildOption("addOn", "Gutters", 9000),
  buildOption("addOn", "Outside windows", 1000, { qty: 6 }),
];

export const CHANGE_ORDER_LINES = [
  {
    description: "Rust stains by the loading dock",
    durationMinutes: 80,
    unit: "hour",
    unitPriceCents: 7500,
    taxable: true,
  },
];
