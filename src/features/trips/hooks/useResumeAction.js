import { showPermissionDialog, useAction } from "../../../components/index.js";
import tripRecordingApi from "../api/tripRecordingApi.js";

const useResumeAction = () =>
  useAction(async (services) => {
    if (await tripRecordingApi.resumeRecording(services)) return;
    await showPermissionDialog(services, {
      title: "Location is off",
      message:
        "Turn it on in Settings to keep recording, or finish the trip and correct its distance.",
    });
  });

export default useResumeAction;
