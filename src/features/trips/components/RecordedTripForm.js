import { useCallback } from "react";
import { Banner, Button, QueryBoundary, showError } from "../../../components/index.js";
import { formatTime } from "../../../helpers/dates.js";
import { useServices } from "../../../services/hooks/useServices.js";
import tripRecordingApi from "../api/tripRecordingApi.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import useResumeAction from "../hooks/useResumeAction.js";
import useTripDefaults from "../hooks/useTripDefaults.js";
import { formatDistance, roundMiles } from "../lib/miles.js";
import TripForm from "./TripForm.js";

const describeMeasurement = (miles, gapStartAt, { pluralName }) => {
  if (miles === 0) return `GPS measured no distance. Enter the ${pluralName} yourself.`;
  return gapStartAt === null ? "Measured by GPS. Correct it if it's off." : null;
};

/** The tracker's screen after Stop. `onStartNextTrip` is set while another trip waits for this one. */
const RecordedTripForm = ({ recording, onStartNextTrip }) => {
  const { jobId, startedAt, gapStartAt, routePolyline, draft } = recording;
  const services = useServices();
  const unit = useDistanceUnit();
  const miles = roundMiles(recording.miles, unit);
  const resumeAction = useResumeAction();
  const saveDraft = useCallback(
    (values) => tripRecordingApi.saveDraft(services, values).catch(showError),
    [services],
  );

  const renderActions = () => (
    <>
      {onStartNextTrip ? (
        <Banner
          title="Finish your last trip first"
          message="The new one starts as soon as you save or discard this one."
        />
      ) : null}
      {recording.isResumable && !onStartNextTrip ? (
        <Button
          label="Keep recording"
          icon="play"
          variant="secondary"
          isCompact
          onPress={resumeAction.run}
        />
      ) : null}
      {miles > 0 && gapStartAt !== null ? (
        <Banner
          tone="warning"
          icon="warning"
          title="Part of this drive wasn't measured"
          message={`Doneslip lost your location at ${formatTime(gapStartAt)}. Add the ${unit.pluralName} that it missed.`}
        />
      ) : null}
    </>
  );

  return (
    <QueryBoundary query={useTripDefaults(startedAt, jobId)} screenTitle="Finish trip">
      {(defaults) => (
        <TripForm
          title="Finish trip"
          trip={{ ...defaults, miles, ...draft, routePolyline: miles > 0 && routePolyline }}
          distanceHint={describeMeasurement(miles, gapStartAt, unit)}
          saveTrip={tripRecordingApi.saveRecording}
          deletion={{
            label: "Discard trip",
            title: "Discard this trip?",
            message: `Its route and ${formatDistance(miles, unit)} won't be saved.`,
            confirmLabel: "Discard",
            deleteRecord: tripRecordingApi.discardRecording,
            toastMessage: "Trip discarded",
          }}
          renderActions={renderActions}
          onDraftChange={saveDraft}
          onDone={onStartNextTrip}
        />
      )}
    </QueryBoundary>
  );
};

export default RecordedTripForm;
