// PENDING
const createFakeAuthenticator = () => ({});

export default createFakeAuthenticator;
