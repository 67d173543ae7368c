const INACTIVE_STATUS_PATTERN =
  /^(?:archived?|inactive|not.active|do not |former|past|cancell?ed|lost|closed|moved|dropped)(?! due)/i;
const YES_PATTERN = /^(?:true|t|yes|y|x|1)$/i;
const NO_PATTERN = /^(?:false|f|no|n|0)$/i;
const PLAIN_STATUS_PATTERN = /^(?:(?:in|not.)?active|current|archived?)$/i;

export const isInactiveStatus = (text) => INACTIVE_STATUS_PATTERN.test(text);

/** A "yes" means archived under the header "Archived", and the opposite under "Active" or "Status". */
export const isArchivedStatus = ({ column, text }) =>
  isInactiveStatus(text) ||
  (/(?<!in)active|status/i.test(column.header) ? NO_PATTERN : YES_PATTERN).test(text);

/** Whether the status says more than active or archived, and so is kept in the notes. */
export const isStatusNote = ({ text }) =>
  ![YES_PATTERN, NO_PATTERN, PLAIN_STATUS_PATTERN].some((pattern) => pattern.test(text));
