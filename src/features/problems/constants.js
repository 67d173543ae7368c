export const PROBLEM_KINDS = {
  damage: { label: "Damage", icon: "warning" },
  supplies: { label: "Low supplies", icon: "cube" },
  left_behind: { label: "Left behind", icon: "bag-handle" },
  other: { label: "Other", icon: "alert-circle" },
};
