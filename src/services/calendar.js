// PENDING
const calendar = {};

export default calendar;
