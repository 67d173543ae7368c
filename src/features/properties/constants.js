export const PROPERTY_KINDS = {
  site: { label: "Property", pluralLabel: "Properties", noun: "property", icon: "home" },
  vehicle: { label: "Vehicle", pluralLabel: "Vehicles", noun: "vehicle", icon: "car" },
};
