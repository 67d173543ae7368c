import { useNavigation } from "@react-navigation/native";
import { Section } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import useAddEstimatePhotosAction from "../hooks/useAddEstimatePhotosAction.js";
import usePhotos from "../hooks/usePhotos.js";
import PhotoStrip from "./PhotoStrip.js";

/** Renders nothing until the estimate has a photo. */
const EstimatePhotosSection = ({ estimateId, isReadOnly }) => {
  const navigation = useNavigation();
  const photos = usePhotos({ estimateId }).data ?? [];
  const addPhotosAction = useAddEstimatePhotosAction(estimateId);
  if (photos.length === 0) return null;

  return (
    <Section title={joinDetails("Photos", photos.length)}>
      <PhotoStrip
        photos={photos}
        action={!isReadOnly && { label: "Add photos", icon: "add", onPress: addPhotosAction.run }}
        onPressPhoto={({ id }) =>
          navigation.navigate(ROUTES.PHOTO_VIEWER, { estimateId, photoId: id, isReadOnly })
        }
      />
    </Section>
  );
};

export default EstimatePhotosSection;
