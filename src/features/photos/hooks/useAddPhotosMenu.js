import { showActionSheet, useAction } from "../../../components/index.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { capturePhotos } from "../components/capturePhotos.js";

/** Returns the function that opens the ways to add photos to a job. */
const useAddPhotosMenu = (jobId) => {
  const { openCamera, openPair } = useRecordNavigation();
  return useAction((services) => {
    const pickPhotos = (role) => capturePhotos(services, { jobId, role }, "library");
    return showActionSheet({
      title: "Add photos",
      actions: [
        {
          label: "Take Before photos",
          subtitle: "Each one starts a pair",
          icon: "camera",
          onPress: () => openCamera({ jobId, role: "before" }),
        },
        { label: "Befores from library", icon: "images", onPress: () => pickPhotos("before") },
        {
          label: "Take extra photos",
          subtitle: "Details, and anything without a pair",
          icon: "camera",
          onPress: () => openCamera({ jobId, role: "extra" }),
        },
        { label: "Extras from library", icon: "albums", onPress: () => pickPhotos("extra") },
        {
          label: "Add pair",
          subtitle: "One Before and its After",
          icon: "copy",
          onPress: () => openPair(jobId, services.crypto.createId()),
        },
      ],
    });
  }).run;
};

export default useAddPhotosMenu;
