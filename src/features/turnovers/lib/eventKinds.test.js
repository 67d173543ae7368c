import { getEventKind, isStayByDefault } from "./eventKinds.js";

test.each([
  ["Reserved", "Reserved", true],
  ["Airbnb (Not available)", "Airbnb (Not available)", false],
  ["Airbnb (ご利用いただけません)", "Airbnb (ご利用いただけません)", false],
  ["Reserved - Ana Blocked", "Reserved", true],
  ["Blocked", "Blocked", false],
  ["CLOSED - Not available", "CLOSED", true],
  ["Réservé – Zoë", "Réservé", true],
  ["Bloqué", "Bloqué", false],
  ["Nicht verfügbar", "Nicht verfügbar", false],
])("the title %s has the kind %s, and isStayByDefault is %s", (title, kind, isStay) => {
  expect(getEventKind(title)).toBe(kind);
  expect(isStayByDefault(kind)).toBe(isStay);
});
