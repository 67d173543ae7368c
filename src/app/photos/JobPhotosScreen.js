import { QueryBoundary, Screen } from "../../components/index.js";
import {
  CaptureButtons,
  flattenPhotos,
  JobPhotoList,
  useJobPhotos,
} from "../../features/photos/index.js";
import { joinDetails } from "../../helpers/text.js";

const JobPhotosScreen = ({ route }) => {
  const { jobId } = route.params;
  return (
    <QueryBoundary query={useJobPhotos(jobId)} screenTitle="Photos">
      {(jobPhotos) => (
        <Screen
          title={joinDetails("Photos", flattenPhotos(jobPhotos).length)}
          footer={<CaptureButtons jobId={jobId} pairs={jobPhotos.pairs} />}
        >
          <JobPhotoList jobId={jobId} jobPhotos={jobPhotos} />
        </Screen>
      )}
    </QueryBoundary>
  );
};

export default JobPhotosScreen;
