import { useEffect } from "react";
import { DarkAppearance, QueryBoundary } from "../../components/index.js";
import { flattenPhotos, PhotoViewer, useJobPhotos } from "../../features/photos/index.js";

const PhotoViewerScreen = ({ navigation, route }) => {
  const { jobId, photoId } = route.params;
  const query = useJobPhotos(jobId);
  const photos = query.data && flattenPhotos(query.data);
  const isEmpty = photos?.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  return (
    <DarkAppearance>
      <QueryBoundary query={query} screenTitle="Photo">
        {() => (isEmpty ? null : <PhotoViewer photos={photos} initialPhotoId={photoId} />)}
      </QueryBoundary>
    </DarkAppearance>
  );
};

export default PhotoViewerScreen;
