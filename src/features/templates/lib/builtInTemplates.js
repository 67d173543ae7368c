const createRequiredItem = (text) => ({ text, isRequired: true });

// Jobs and recurrences store these ids, so an id never changes.
const createTemplate = (id, name, icon, itemsByHeading) => ({
  id,
  name,
  icon,
  isBuiltIn: true,
  items: Object.entries(itemsByHeading).flatMap(([heading, items]) =>
    items.map((item) => ({
      heading,
      ...(typeof item === "string" ? { text: item, isRequired: false } : item),
    })),
  ),
});

const BUILT_IN_TEMPLATES = [
  createTemplate("house-cleaning", "House cleaning", "home", {
    "Every room": [
      "Tidy up and empty all trash cans",
      "Dust fans, shelves and sills, top to bottom",
      "Wipe light switches and door handles",
    ],
    Kitchen: [
      createRequiredItem("Clean kitchen counters, sink and stovetop"),
      "Wipe appliance fronts and inside the microwave",
    ],
    Bathrooms: [
      createRequiredItem("Disinfect toilets, showers and sinks"),
      "Polish mirrors and faucets",
    ],
    Bedrooms: ["Make the beds"],
    "Before you leave": [
      createRequiredItem("Vacuum and mop all floors"),
      createRequiredItem("Turn off lights and lock up"),
    ],
  }),
  createTemplate("deep-cleaning", "Deep or move-out cleaning", "sparkles", {
    First: [
      createRequiredItem("Photograph existing damage"),
      "Remove leftover trash and belongings",
      "Dust vents, fans, light fixtures and blinds",
    ],
    Kitchen: [
      createRequiredItem("Clean inside the oven and degrease the hood"),
      createRequiredItem("Clean inside the fridge and freezer"),
      "Clean behind and under appliances",
    ],
    Bathrooms: [createRequiredItem("Descale and disinfect the bathrooms"), "Scrub tile and grout"],
    "Every room": [
      "Wipe inside cabinets, drawers and closets",
      "Wash inside windows, sills and tracks",
      "Spot-clean walls, doors and switch plates",
      "Wash the baseboards",
    ],
    "Before you leave": [
      createRequiredItem("Vacuum and mop to the edges"),
      "Do a last walk-through and return the keys",
    ],
  }),
  createTemplate("rental-turnover", "Rental turnover", "bed", {
    First: [
      createRequiredItem("Check for damage and items left behind"),
      "Strip the beds and start the laundry",
    ],
    Kitchen: [
      "Empty the fridge, run and unload the dishwasher",
      "Clean the kitchen and the coffee maker",
    ],
    "Bathrooms and bedrooms": [
      createRequiredItem("Disinfect bathrooms and set out fresh towels"),
      createRequiredItem("Make the beds with fresh linens"),
    ],
    "Every room": [
      "Restock toilet paper, soap and coffee",
      "Dust, and wipe remotes and handles",
      "Vacuum and mop, under the beds too",
    ],
    "Before you leave": [
      "Take out trash and recycling",
      "Reset the thermostat, lights and furniture",
      "Photograph each finished room",
      createRequiredItem("Lock up and put the key back"),
    ],
  }),
  createTemplate("car-detailing", "Car detailing", "car-sport", {
    First: [
      createRequiredItem("Photograph scratches and dents"),
      "Bag personal items and remove trash",
    ],
    Exterior: [
      "Clean wheels, tires and wheel wells",
      createRequiredItem("Foam, hand wash and dry"),
      "Remove bugs and tar, then clay the paint",
      "Apply wax or sealant",
    ],
    Interior: [
      createRequiredItem("Vacuum seats, carpets and trunk"),
      "Shampoo the mats and treat stains",
      "Clean the dash, console, vents and door jambs",
    ],
    Finish: [
      "Clean the glass inside and out",
      "Dress the tires and trim",
      createRequiredItem("Return keys and personal items"),
    ],
  }),
  createTemplate("pressure-washing", "Pressure washing", "water", {
    Prepare: [
      createRequiredItem("Photograph cracks and loose paint"),
      "Close windows, move furniture and vehicles",
      createRequiredItem("Cover outlets and plants"),
      "Keep runoff out of storm drains",
    ],
    Wash: [
      "Test the pressure on a hidden spot",
      "Pre-treat oil, rust and mildew",
      createRequiredItem("Wash the full surface"),
      "Rinse doors, windows and plants",
    ],
    "Before you leave": [
      "Uncover everything and put it back",
      createRequiredItem("Shut off the water"),
    ],
  }),
  createTemplate("handyman-visit", "Handyman visit", "hammer", {
    Prepare: [
      createRequiredItem("Confirm the work and the price"),
      "Photograph the area before starting",
      "Protect floors and furniture",
      "Shut off power or water where needed",
      "Check for pipes and wires before drilling",
    ],
    Repair: [
      createRequiredItem("Finish the repair or installation"),
      createRequiredItem("Turn everything back on and test it"),
      "Keep the receipts for parts",
    ],
    "Before you leave": [
      createRequiredItem("Clean up and haul away debris"),
      "Show the client the finished work",
    ],
  }),
];

export default BUILT_IN_TEMPLATES;
