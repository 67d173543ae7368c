import { Screen } from "../../components/index.js";

// PENDING
const PhotoPairScreen = () => <Screen title="PhotoPair" />;

export default PhotoPairScreen;
