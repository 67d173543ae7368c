import { Button, confirmDiscard, QueryBoundary } from "../../../components/index.js";
import tripRecordingApi from "../api/tripRecordingApi.js";
import useResumeAction from "../hooks/useResumeAction.js";
import useTripDefaults from "../hooks/useTripDefaults.js";
import { formatMiles, roundMiles } from "../lib/miles.js";
import TripForm from "./TripForm.js";

/** The tracker's screen after Stop. */
const RecordedTripForm = ({ recording: { jobId, startedAt, miles, routePolyline } }) => {
  const roundedMiles = roundMiles(miles);
  const resumeAction = useResumeAction();
  const query = useTripDefaults(startedAt, jobId);

  const resumeRecording = async (form) => {
    if (!form.isDirty || (await confirmDiscard())) await resumeAction.run();
  };

  return (
    <QueryBoundary query={query} screenTitle="Finish trip">
      {(defaults) => (
        <TripForm
          title="Finish trip"
          trip={{
            ...defaults,
            miles: roundedMiles,
            routePolyline: roundedMiles > 0 && routePolyline,
          }}
          milesHint={
            roundedMiles > 0
              ? "Measured by GPS. Correct it if it's off."
              : "GPS measured no distance. Enter the miles yourself."
          }
          saveTrip={tripRecordingApi.saveRecording}
          deletion={{
            label: "Discard trip",
            title: "Discard this trip?",
            message: `Its route and ${formatMiles(miles)} won't be saved.`,
            confirmLabel: "Discard",
            deleteRecord: tripRecordingApi.discardRecording,
            toastMessage: "Trip discarded",
          }}
          renderActions={(form) => (
            <Button
              label="Keep recording"
              icon="play"
              variant="secondary"
              isCompact
              onPress={() => resumeRecording(form)}
            />
          )}
        />
      )}
    </QueryBoundary>
  );
};

export default RecordedTripForm;
