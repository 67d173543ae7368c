import { FullScreenMessage } from "../../components/index.js";
import SplashScreenDismissal from "./SplashScreenDismissal.js";

const DEFAULT_MESSAGE =
  "Nothing was changed or deleted. Check that your phone has free space, then try again. " +
  "Reinstalling erases your records, so do that only if you have a backup to restore.";

const StorageErrorScreen = ({ error, onRetry }) => (
  <>
    <SplashScreenDismissal />
    <FullScreenMessage
      icon="server-outline"
      title="Your records didn't open"
      message={error.userMessage ?? DEFAULT_MESSAGE}
      actions={[{ label: "Try again", onPress: onRetry }]}
    />
  </>
);

export default StorageErrorScreen;
