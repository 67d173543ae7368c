// What each JSON column must hold for its readers to work. A shape is "text", "number", "date",
// `[itemShape]`, or an object of shapes. A key that ends in "?" may be absent or null, and an object
// may have further keys.

const LINES = [{ description: "text", unitPriceCents: "number" }];

const JSON_SHAPES = {
  "businessProfile.reminderDaysJson": ["number"],
  "estimates.linesJson": LINES,
  "invoices.linesJson": LINES,
};

export default JSON_SHAPES;
