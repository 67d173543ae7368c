export const BUSINESS = {
  name: "Bright Line Exterior Care",
  phone: "(555) 010-0142",
  email: "hello@brightline.example",
  address: "27 Foundry Row, Fairview, TX 75069",
  brandColor: "#0F5C8C",
  currency: "USD",
  countryCode: "US",
};

export const SETTINGS = {
  stateCode: "TX",
  defaultTaxPct: 8.25,
  defaultDueDays: 14,
  defaultTheme: "modern",
  invoicePrefix: "INV-",
  numberPadding: 4,
  paymentInstructions:
    "Zelle: hello@brightline.example\nChecks payable to Bright Line Exterior Care",
  paymentLink: "https://pay.example/brightline",
};

const defineJobType = (title, priceCents, durationMinutes, sceneName) => ({
  title,
  priceCents,
  durationMinutes,
  sceneName,
});

export const JOB_TYPES = {
  driveway: defineJobType("Driveway wash", 22_500, 90, "driveway"),
  walkway: defineJobType("Entry and walkway wash", 14_000, 90, "storefront"),
  storefront: defineJobType("Storefront wash", 12_000, 60, "storefront"),
  house: defineJobType("House soft wash", 34_000, 120, "siding"),
  deck: defineJobType("Deck clean and brighten", 26_000, 120, "deck"),
  gutters: defineJobType("Gutters and siding", 16_000, 60, "siding"),
};

export const ADD_ON_LINES = [
  { description: "Oil stain treatment", qty: 2, unitPriceCents: 1_500, taxable: true },
  { description: "Outside windows", qty: 6, unitPriceCents: 800, taxable: true },
  { description: "Mildew guard", qty: 1, unitPriceCents: 3_500, taxable: true },
  { description: "Debris haul-away", qty: 1, unitPriceCents: 2_500, taxable: false },
];

/** A job's checklist is a prefix of these. */
export const CHECKLIST_ITEMS = [
  ["Cover outlets and plants", true],
  ["Pre-treat stains"],
  ["Wash the full surface", true],
  ["Rinse doors and windows", true],
  ["Put furniture and mats back"],
  ["Turn off the water and close the gate", true],
  ["Clear runoff from the curb"],
  ["Check for streaks once dry"],
  ["Wipe light fixtures"],
  ["Rinse the plants"],
  ["Remove tape and covers"],
  ["Note cracks or loose paint"],
  ["Walk through with the client"],
  ["Leave a door hanger"],
].map(([text, isRequired = false], index) => ({
  text,
  isRequired,
  heading: index < 4 ? "Wash" : "Before you leave",
}));

export const TEMPLATE = { name: "Exterior wash", items: CHECKLIST_ITEMS.slice(0, 6) };

export const JOB_NOTES = [
  "The heavy stains lifted after two passes. Keep off the surface until tomorrow morning.",
  "Mildew was thickest on the north side. A wash every spring will keep it away.",
  "All done and rinsed. One downspout is loose at the top bracket.",
];

const splitList = (text) => text.split(/,\s+/);

export const FIRST_NAMES = splitList(`Dana, Marcus, Priya, José, Hannah, Wei, Olivia, Andre, Renée,
  Tom, Keisha, Samuel, Nora, Luis, Grace, Omar, Beth, Victor, Aiko, Caleb, Fatima, Ian, Zoë, Eli`);
export const LAST_NAMES = splitList(`Whitfield, Okafor, Raman, Álvarez, Lindqvist, Chen, Brooks,
  Dubois, O'Neil, Kowalski, Nguyen, Harper, Castillo, Bennett, Haddad, Sato, Fischer, Mercer, Patel,
  Sullivan, Greene, Novak, Reyes, Thornton, Abbott, Iverson, Jensen, Underwood, Vance, Young`);
export const STREETS =
  splitList(`Alder Ln, Birchwood Dr, Canyon Rd, Dove Hollow, Fox Run, Juniper Way,
  Larkspur Ave, Mill Pond Rd, Orchard St, Pecan Grove, Quarry Rd, Ridgeview Dr, Willow Bend`);

/** `[category, vendor, minCents, maxCents]`. A repeated category is a more frequent one. */
export const EXPENSE_TYPES = [
  ["supplies", "Fairview Hardware", 1_200, 9_000],
  ["supplies", "ProWash Supply", 3_500, 14_000],
  ["supplies", "County Chemical", 2_000, 8_000],
  ["fuel", "Corner Fuel", 3_800, 7_200],
  ["parking", "City Parking", 300, 1_400],
  ["meals", "Elm Street Cafe", 1_100, 3_200],
  ["repairs", "Small Engine Works", 4_000, 16_000],
  ["advertising", "Quick Print", 2_500, 9_000],
  ["utilities", "Prairie Wireless", 5_500, 6_500],
  ["insurance", "Keystone Mutual", 8_900, 8_900],
];
