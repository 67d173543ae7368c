import { DarkAppearance, QueryBoundary } from "../../components/index.js";
import { PhotoCamera, useJobPhotos } from "../../features/photos/index.js";

const CameraScreen = ({ route }) => {
  const { jobId, problemId, role } = route.params;
  return (
    <DarkAppearance>
      <QueryBoundary query={useJobPhotos(jobId)} screenTitle="Camera">
        {(jobPhotos) => <PhotoCamera initialRole={role} {...{ jobId, problemId, jobPhotos }} />}
      </QueryBoundary>
    </DarkAppearance>
  );
};

export default CameraScreen;
