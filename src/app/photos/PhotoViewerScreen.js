import { Screen } from "../../components/index.js";

// PENDING
const PhotoViewerScreen = () => <Screen title="PhotoViewer" />;

export default PhotoViewerScreen;
