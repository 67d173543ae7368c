// PENDING
const location = {};

export default location;
