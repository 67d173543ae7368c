/** The document's own terms, or else the default terms that its `parties` hold. */
export const getDocumentTerms = ({ terms, parties }) =>
  terms ?? parties.business.defaultTerms ?? null;

/** `[{ heading, text }]` of the notes and terms that `document` has. */
export const listDocumentTexts = (document) =>
  [
    { heading: "Notes", text: document.notes },
    { heading: "Terms", text: getDocumentTerms(document) },
  ].filter(({ text }) => text);
