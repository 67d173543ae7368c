import { ButtonPair, QueryBoundary, Screen } from "../../components/index.js";
import {
  flattenPhotos,
  JobPhotoList,
  useAddPhotosMenu,
  useCameraButton,
  useJobPhotos,
} from "../../features/photos/index.js";
import { joinDetails } from "../../helpers/text.js";

const JobPhotosScreen = ({ route }) => {
  const { jobId } = route.params;
  const cameraButton = useCameraButton(jobId);
  const menuButton = { label: "Add photos", onPress: useAddPhotosMenu(jobId) };
  return (
    <QueryBoundary query={useJobPhotos(jobId)} screenTitle="Photos">
      {(jobPhotos) => (
        <Screen
          title={joinDetails("Photos", flattenPhotos(jobPhotos).length)}
          footer={<ButtonPair primary={cameraButton} secondary={menuButton} />}
        >
          <JobPhotoList jobId={jobId} jobPhotos={jobPhotos} />
        </Screen>
      )}
    </QueryBoundary>
  );
};

export default JobPhotosScreen;
