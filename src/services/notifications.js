// PENDING
const notifications = {};

export default notifications;
