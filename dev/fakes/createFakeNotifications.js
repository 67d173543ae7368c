// PENDING
const createFakeNotifications = () => ({});

export default createFakeNotifications;
