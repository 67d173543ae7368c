import { useEffect, useState } from "react";
import { QueryBoundary, Screen, useAction } from "../../components/index.js";
import {
  LiveTrip,
  RecordedTripForm,
  tripRecordingApi,
  TripStartPrompt,
  useTripRecording,
} from "../../features/trips/index.js";

/** Opening this screen starts a recording, unless one exists. */
const TripTrackerScreen = ({ route }) => {
  const jobId = route.params?.jobId;
  const query = useTripRecording();
  const [hasAttemptedStart, setHasAttemptedStart] = useState(false);
  const { run: startRecording, isPending } = useAction(async (services) => {
    await tripRecordingApi.startRecording(services, { jobId });
    await query.refetch();
  });

  useEffect(() => {
    startRecording().then(() => setHasAttemptedStart(true));
  }, [startRecording]);

  if (query.data === null) {
    if (isPending || !hasAttemptedStart) return <Screen title="Trip" />;
    return <TripStartPrompt jobId={jobId} onStart={startRecording} />;
  }
  return (
    <QueryBoundary query={query} screenTitle="Trip">
      {(recording) =>
        recording.stoppedAt === null ? (
          <LiveTrip recording={recording} />
        ) : (
          <RecordedTripForm recording={recording} />
        )
      }
    </QueryBoundary>
  );
};

export default TripTrackerScreen;
