import { useEffect } from "react";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { useCurrentMinute } from "../../../services/hooks/useClock.js";
import useIsScreenFocused from "../../../services/hooks/useIsScreenFocused.js";
import { useServices } from "../../../services/hooks/useServices.js";
import { getRecordingSession } from "../api/recordingSession.js";
import { getRecordingStatus } from "../lib/recordingStatus.js";
import useStoredRecording from "./useStoredRecording.js";

/** The query of the current recording. It is the only query that a new fix refetches. */
export const useTripRecording = () => {
  const services = useServices();
  const isFocused = useIsScreenFocused();
  const query = useStoredRecording();
  const { refetch } = query;

  useEffect(() => {
    if (!isFocused) return undefined;
    // Fixes that arrived while the screen was covered invalidated nothing.
    refetch({ cancelRefetch: false });
    return getRecordingSession(services).progressEmitter.subscribe(() => {
      if (services.appState.getState() !== "background") refetch();
    });
  }, [isFocused, refetch, services]);

  return query;
};

/** A result of `location.getAccess`, read again on resume. Undefined until it has loaded. */
export const useLocationAccess = () =>
  useDatabaseQuery(["locationAccess"], ({ location }) => location.getAccess()).data;

/** A key of RECORDING_STATUS_CONFIG. */
export const useRecordingStatus = (recording) =>
  getRecordingStatus(recording, useLocationAccess(), useCurrentMinute());
