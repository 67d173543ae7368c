import { parseSearchTerms } from "../../../helpers/searchText.js";

export const SEARCH_TYPES = ["clients", "jobs", "invoices", "estimates"];
const DOCUMENT_TYPES = ["invoices", "estimates"];

/** "inv46" becomes "inv" and "46", which both occur in "inv0046". */
export const splitDocumentTerms = (terms) =>
  parseSearchTerms(terms.join(" ").replace(/\d+/g, " $& "));

/**
 * The types that can match `query`. A search with no match reads every row, and this avoids most of
 * those. `corpus` holds each type's concatenated searchText; until it has loaded, any type can match.
 */
export const listCandidateTypes = (corpus, query) => {
  if (!corpus) return SEARCH_TYPES;
  const terms = parseSearchTerms(query);
  return SEARCH_TYPES.filter((type) =>
    (DOCUMENT_TYPES.includes(type) ? splitDocumentTerms(terms) : terms).every(
      (term) => corpus.clients.includes(term) || corpus[type].includes(term),
    ),
  );
};
