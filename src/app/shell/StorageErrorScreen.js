import { RecoveryScreen } from "../../features/backup/index.js";
import SplashScreenDismissal from "./SplashScreenDismissal.js";

const StorageErrorScreen = ({ error, onRetry }) => (
  <>
    <SplashScreenDismissal />
    <RecoveryScreen error={error} onClose={onRetry} />
  </>
);

export default StorageErrorScreen;
