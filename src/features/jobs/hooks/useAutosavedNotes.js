import { useRef, useState } from "react";
import { useServices } from "../../../services/hooks/useServices.js";
import jobApi from "../api/jobApi.js";

const REFRESH_DELAY_MS = 400;

/**
 * Every change is written at once, so there is nothing to flush when the user leaves or the app
 * is killed, and a later read such as the report's waits behind it in the queue. Those writes are
 * silent; one ordinary write after a pause refreshes the screen's queries.
 */
const useAutosavedNotes = (jobId, storedNotes, isInputFocused) => {
  const services = useServices();
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);
  const [previousNotes, setPreviousNotes] = useState(storedNotes);
  const refreshTimeoutId = useRef(null);

  // The same job can be open twice in the stack. A stale draft would overwrite the other's text.
  if (storedNotes !== previousNotes) {
    setPreviousNotes(storedNotes);
    if (!isInputFocused && !error) setDraft(null);
  }

  const writeNotes = (text, options) =>
    jobApi.updateJobNotes(services, jobId, text, options).then(() => setError(null), setError);

  const saveText = (text) => {
    setDraft(text);
    writeNotes(text, { isSilent: true });
    clearTimeout(refreshTimeoutId.current);
    refreshTimeoutId.current = setTimeout(() => writeNotes(text), REFRESH_DELAY_MS);
  };

  return { text: draft ?? storedNotes ?? "", error, saveText };
};

export default useAutosavedNotes;
