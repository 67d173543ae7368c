import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { PHOTO_ROLE_LABELS } from "../constants.js";
import { isAwaitingAfter } from "../lib/groupPhotos.js";
import useJobPhotos from "./useJobPhotos.js";

/** Button props that open the camera for the photos that the job needs next. */
const useCameraButton = (jobId) => {
  const { openCamera } = useRecordNavigation();
  const role = useJobPhotos(jobId).data?.pairs.some(isAwaitingAfter) ? "after" : "before";
  return {
    label: `Take ${PHOTO_ROLE_LABELS[role]}s`,
    icon: "camera",
    onPress: () => openCamera({ jobId, role }),
  };
};

export default useCameraButton;
