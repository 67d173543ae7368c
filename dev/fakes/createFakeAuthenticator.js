export const AUTHENTICATION_MODES = ["succeeds", "fails", "no passcode"];

const createFakeAuthenticator = ({ deviceState }) => {
  const getMode = () => deviceState.getState().authenticationMode ?? "succeeds";
  return {
    hasPasscode: async () => getMode() !== "no passcode",
    authenticateUser: async () => getMode() === "succeeds",
    getMode,
    setMode: (authenticationMode) => deviceState.updateState({ authenticationMode }),
  };
};

export default createFakeAuthenticator;
