import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Section } from "../../../components/index.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { useServices } from "../../../services/hooks/useServices.js";
import useAddPhotosMenu from "../hooks/useAddPhotosMenu.js";
import useJobPhotos from "../hooks/useJobPhotos.js";
import { flattenPhotos, groupPhotos, isAwaitingAfter } from "../lib/groupPhotos.js";
import { describePhotoCounts } from "../lib/photoLabels.js";
import ArchivedPhotosBanner from "./ArchivedPhotosBanner.js";
import PhotoStrip, { STRIP_COLUMN_COUNT } from "./PhotoStrip.js";

/** One row of a constant height. `hasCameraButton` is true when the screen's footer has one. */
const JobPhotosSection = ({ jobId, hasCameraButton }) => {
  const navigation = useNavigation();
  const { openCamera, openPair, openPhoto } = useRecordNavigation();
  const { crypto } = useServices();
  const menuAction = { label: "Add photos", onPress: useAddPhotosMenu(jobId) };
  const jobPhotos = useJobPhotos(jobId).data ?? groupPhotos([]);
  const photos = flattenPhotos(jobPhotos);
  const awaitingCount = jobPhotos.pairs.filter(isAwaitingAfter).length;
  const offersBefores = photos.length === 0 && !hasCameraButton;

  const getTileAction = () => {
    if (awaitingCount > 0) {
      const label = `${formatCount(awaitingCount, "After")} left`;
      return { label, onPress: () => openCamera({ jobId, role: "after" }) };
    }
    if (!offersBefores) return { ...menuAction, icon: "add" };
    return {
      label: "Take Befores",
      icon: "camera",
      onPress: () => openCamera({ jobId, role: "before" }),
    };
  };
  const listAction = {
    label: "See all",
    onPress: () => navigation.navigate(ROUTES.JOB_PHOTOS, { jobId }),
  };
  const emptyAction = offersBefores
    ? menuAction
    : { label: "Add pair", onPress: () => openPair(jobId, crypto.createId()) };

  return (
    <Section
      title={joinDetails("Photos", describePhotoCounts(photos))}
      action={photos.length > 0 ? listAction : emptyAction}
    >
      <PhotoStrip
        photos={photos.slice(0, STRIP_COLUMN_COUNT - 1)}
        action={getTileAction()}
        onPressPhoto={({ id, pairId }) => (pairId ? openPair(jobId, pairId) : openPhoto(jobId, id))}
      />
      <ArchivedPhotosBanner photos={photos} />
    </Section>
  );
};

export default memo(JobPhotosSection);
