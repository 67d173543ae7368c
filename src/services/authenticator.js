// PENDING
const authenticator = {};

export default authenticator;
