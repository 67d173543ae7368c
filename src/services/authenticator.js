import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

const authenticator = {
  // isEnrolledAsync reports biometrics only.
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Resolves to a boolean. The system counts failed attempts and then asks for the passcode. */
  authenticateUser: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, disableDeviceFallback: false })).success,
};

export default authenticator;
