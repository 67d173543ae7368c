export const PROPERTY_KINDS = {
  site: { label: "Property", noun: "property", icon: "home" },
  vehicle: { label: "Vehicle", noun: "vehicle", icon: "car" },
};
