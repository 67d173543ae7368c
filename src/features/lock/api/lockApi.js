import { AppError } from "../../../helpers/errors.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";

/** True without a prompt on a phone with no passcode, which would otherwise lock its owner out. */
const authenticateOwner = async ({ authenticator }, promptMessage) =>
  !(await authenticator.hasPasscode()) || authenticator.authenticateUser(promptMessage);

const lockApi = {
  authenticateOwner,

  setLockEnabled: async (services, isLockEnabled) => {
    if (isLockEnabled && !(await services.authenticator.hasPasscode())) {
      throw new AppError("NO_PASSCODE", "isLockEnabled (true) requires a device passcode", {
        userMessage: "Set a passcode in your phone's settings first. The app lock uses it.",
      });
    }
    const promptMessage = `Turn ${isLockEnabled ? "on" : "off"} the app lock`;
    if (!(await authenticateOwner(services, promptMessage))) {
      throw new AppError("NOT_AUTHENTICATED", "Changing isLockEnabled requires authentication", {
        userMessage: `The app lock is still ${isLockEnabled ? "off" : "on"}. Unlock to change it.`,
      });
    }
    await services.database.runTransaction((transaction) =>
      updateProfileRow(transaction, { isLockEnabled }),
    );
  },
};

export default lockApi;
