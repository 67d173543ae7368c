const defineCategory = (label, icon, scheduleCLine, overrides) => ({
  label,
  icon,
  scheduleCLine,
  defaultDeductiblePct: 100,
  isCoveredByMileageRate: false,
  ...overrides,
});

/** In the order of Schedule C. `scheduleCLine` is a line number, or "Part V". */
export const EXPENSE_CATEGORIES = {
  advertising: defineCategory("Advertising", "megaphone", "8"),
  parking: defineCategory("Parking and tolls", "ticket", "9"),
  fuel: defineCategory("Fuel and vehicle upkeep", "car", "9", { isCoveredByMileageRate: true }),
  fees: defineCategory("Commissions and fees", "card", "10"),
  contractLabor: defineCategory("Contract labor", "people", "11"),
  insurance: defineCategory("Insurance", "shield-checkmark", "15"),
  professional: defineCategory("Legal and professional", "briefcase", "17"),
  office: defineCategory("Office", "print", "18"),
  equipmentRent: defineCategory("Equipment rent", "cube", "20a"),
  repairs: defineCategory("Repairs", "build", "21"),
  supplies: defineCategory("Supplies", "basket", "22"),
  taxes: defineCategory("Taxes and licenses", "document-text", "23"),
  travel: defineCategory("Travel", "airplane", "24a"),
  meals: defineCategory("Meals", "restaurant", "24b", { defaultDeductiblePct: 50 }),
  utilities: defineCategory("Phone and utilities", "phone-portrait", "25"),
  other: defineCategory("Tools and other", "hammer", "Part V"),
};

export const MAX_RECEIPT_COUNT = 12;

/** The picker lists these first, and a new expense starts with the first. */
export const COMMON_CATEGORIES = ["supplies", "fuel", "other", "parking", "meals"];
