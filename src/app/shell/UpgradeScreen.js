import { FullScreenMessage, ProgressBar } from "../../components/index.js";
import SplashScreenDismissal from "./SplashScreenDismissal.js";

const TITLE = "Updating your records";

const UpgradeScreen = ({ fraction }) => (
  <>
    <SplashScreenDismissal />
    <FullScreenMessage
      icon="server-outline"
      title={TITLE}
      message="This happens once after an update. If the app closes first, nothing is lost."
    >
      <ProgressBar label={TITLE} fraction={fraction} />
    </FullScreenMessage>
  </>
);

export default UpgradeScreen;
