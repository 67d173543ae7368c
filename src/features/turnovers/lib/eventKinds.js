import { foldText } from "../../../helpers/text.js";

// Airbnb titles a closed day "Airbnb (Not available)", with the bracket in the host's language.
const AIRBNB_BLOCK_PATTERN = /^airbnb \(/i;
const DETAIL_SEPARATOR_PATTERN = /\s[-–—]\s|[:(]/;
const BLOCK_PATTERN =
  /not available|unavailable|\bblocked|blockiert|bloque|bloccat|geblokkeerd|nicht verfugbar|non? disponib|indisponi|niet beschikbaar/;

/** `title` without what follows a separator, such as a guest's name: "Reserved - Ana" is "Reserved". */
export const getEventKind = (title) =>
  (AIRBNB_BLOCK_PATTERN.test(title) ? title : title.split(DETAIL_SEPARATOR_PATTERN)[0]).trim();

/** An unknown kind counts: a needless turnover is seen and skipped, but a missing one is not. */
export const isStayByDefault = (kind) =>
  !AIRBNB_BLOCK_PATTERN.test(kind) && !BLOCK_PATTERN.test(foldText(kind));

/** The `events` whose kind is a stay in `kinds`, `[{ kind, isStay }]`. */
export const listStayEvents = ({ events, kinds }) => {
  const stayKinds = new Set(kinds.filter(({ isStay }) => isStay).map(({ kind }) => kind));
  return events.filter(({ kind }) => stayKinds.has(kind));
};
