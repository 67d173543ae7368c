// PENDING
const billing = {};

export default billing;
