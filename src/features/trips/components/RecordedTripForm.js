import { confirmDiscard, ListRow, QueryBoundary, RowGroup } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { toLocalDate } from "../../../helpers/dates.js";
import { useDeleteAction } from "../../ledger/index.js";
import tripApi from "../api/tripApi.js";
import tripRecordingApi from "../api/tripRecordingApi.js";
import useResumeAction from "../hooks/useResumeAction.js";
import { formatMiles, roundMiles } from "../lib/miles.js";
import TripForm from "./TripForm.js";

const RecordingActions = ({ form, miles }) => {
  const resumeAction = useResumeAction();
  const discardAction = useDeleteAction(form, {
    title: "Discard this trip?",
    message: `Its route and ${formatMiles(miles)} won't be saved.`,
    confirmLabel: "Discard",
    deleteRecord: tripRecordingApi.discardRecording,
    toastMessage: "Trip discarded",
  });

  const resumeRecording = async () => {
    if (!form.isDirty || (await confirmDiscard())) await resumeAction.run();
  };

  return (
    <RowGroup>
      <ListRow icon="play" title="Keep recording" trailing={null} onPress={resumeRecording} />
      <ListRow
        icon="trash"
        tone="danger"
        title="Discard trip"
        trailing={null}
        onPress={discardAction.run}
      />
    </RowGroup>
  );
};

/** The tracker's screen after Stop. */
const RecordedTripForm = ({ recording: { jobId, startedAt, miles, routePolyline } }) => {
  const roundedMiles = roundMiles(miles);
  const query = useDatabaseQuery(["tripDefaults"], (services) =>
    tripApi.getTripDefaults(services, { date: toLocalDate(startedAt), jobId }),
  );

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
          renderActions={(form) => <RecordingActions form={form} miles={miles} />}
        />
      )}
    </QueryBoundary>
  );
};

export default RecordedTripForm;
