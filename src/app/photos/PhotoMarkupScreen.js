import { Screen } from "../../components/index.js";

// PENDING
const PhotoMarkupScreen = () => <Screen title="PhotoMarkup" />;

export default PhotoMarkupScreen;
