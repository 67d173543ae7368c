import { DarkAppearance, QueryBoundary } from "../../components/index.js";
import { MarkupEditor, useMarkup } from "../../features/markup/index.js";

const PhotoMarkupScreen = ({ route }) => (
  <DarkAppearance>
    <QueryBoundary query={useMarkup(route.params.photoId)} screenTitle="Mark up">
      {(markup) => <MarkupEditor key={markup.photo.id} markup={markup} />}
    </QueryBoundary>
  </DarkAppearance>
);

export default PhotoMarkupScreen;
