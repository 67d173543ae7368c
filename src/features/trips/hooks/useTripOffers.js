import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { confirmAction, showDialog, showToast, useAction } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import tripRecordingApi from "../api/tripRecordingApi.js";
import { formatDistance } from "../lib/miles.js";
import useDistanceUnit from "./useDistanceUnit.js";

/**
 * The questions that tie the tracker to a job's Directions and Start. With `jobStatus`, the hook
 * itself offers to finish the trip once the job starts, however that happens.
 */
const useTripOffers = (jobId, jobStatus) => {
  const navigation = useNavigation();
  const unit = useDistanceUnit();

  /**
   * Resolves to whether to open the maps app. It runs first, because a recording cannot start from
   * the background.
   */
  const offerTripStart = async (services) => {
    if (!(await tripRecordingApi.getIsStartOffered(services, jobId))) return true;
    const choice = await showDialog({
      title: "Record this drive?",
      message: `Doneslip counts your ${unit.pluralName} while the map guides you.`,
      choices: [
        { value: "start", label: "Start trip" },
        { value: "skip", label: "Just directions", variant: "secondary" },
      ],
    });
    if (choice !== "start") return choice === "skip";
    await tripRecordingApi.startRecording(services, { jobId });
    if ((await tripRecordingApi.getRecording(services))?.isActive) return true;
    // The tracker explains a denied permission, or finishes the previous trip.
    navigation.navigate(ROUTES.TRIP_TRACKER, { jobId });
    return false;
  };

  const { run: offerTripFinish } = useAction(async (services) => {
    const recording = await tripRecordingApi.getRecording(services);
    if (recording?.stoppedAt !== null) return;
    const isConfirmed = await confirmAction({
      title: "Finish your trip?",
      message: `You've driven ${formatDistance(recording.miles, unit)}.`,
      confirmLabel: "Finish trip",
      cancelLabel: "Not yet",
    });
    if (!isConfirmed) return;
    if (await tripRecordingApi.finishRecordingAtJob(services, jobId)) showToast("Trip saved");
    else navigation.navigate(ROUTES.TRIP_TRACKER, { shouldStart: false });
  });

  const previousStatusRef = useRef(jobStatus);
  useEffect(() => {
    const isStarted = jobStatus === "in_progress" || jobStatus === "completed";
    if (isStarted && previousStatusRef.current === "scheduled") offerTripFinish();
    previousStatusRef.current = jobStatus;
  }, [jobStatus, offerTripFinish]);

  return { offerTripStart, offerTripFinish };
};

export default useTripOffers;
