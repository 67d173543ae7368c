import { useEffect } from "react";
import { DarkAppearance, QueryBoundary } from "../../components/index.js";
import { PhotoViewer, usePhotos } from "../../features/photos/index.js";

const PhotoViewerScreen = ({ navigation, route }) => {
  const { photoId, isReadOnly, ...owner } = route.params;
  const query = usePhotos(owner);
  const isEmpty = query.data?.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  return (
    <DarkAppearance>
      <QueryBoundary query={query} screenTitle="Photo">
        {(photos) =>
          isEmpty ? null : (
            <PhotoViewer photos={photos} initialPhotoId={photoId} isReadOnly={isReadOnly} />
          )
        }
      </QueryBoundary>
    </DarkAppearance>
  );
};

export default PhotoViewerScreen;
