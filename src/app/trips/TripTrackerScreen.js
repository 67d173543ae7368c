import { useEffect, useState } from "react";
import { QueryBoundary, Screen, useAction } from "../../components/index.js";
import {
  LiveTrip,
  RecordedTripForm,
  tripRecordingApi,
  TripStartPrompt,
  useTripRecording,
} from "../../features/trips/index.js";

/** Opening this screen starts a recording, unless `shouldStart` is false. */
const TripTrackerScreen = ({ route }) => {
  const { jobId, shouldStart = true } = route.params ?? {};
  const query = useTripRecording();
  const [hasAttemptedStart, setHasAttemptedStart] = useState(false);
  const [isStartQueued, setIsStartQueued] = useState(false);
  const { run: startRecording, isPending } = useAction(async (services) => {
    await tripRecordingApi.startRecording(services, { jobId });
    setIsStartQueued(Boolean((await tripRecordingApi.getRecording(services))?.stoppedAt));
    await query.refetch();
  });

  useEffect(() => {
    if (shouldStart) startRecording().then(() => setHasAttemptedStart(true));
  }, [shouldStart, startRecording]);

  if (isPending || (shouldStart && !hasAttemptedStart)) return <Screen title="Trip" />;
  if (query.data === null) return <TripStartPrompt jobId={jobId} onStart={startRecording} />;
  return (
    <QueryBoundary query={query} screenTitle="Trip">
      {(recording) =>
        recording.stoppedAt === null ? (
          <LiveTrip recording={recording} />
        ) : (
          <RecordedTripForm
            recording={recording}
            onStartNextTrip={isStartQueued ? startRecording : undefined}
          />
        )
      }
    </QueryBoundary>
  );
};

export default TripTrackerScreen;
