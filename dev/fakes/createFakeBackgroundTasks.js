// PENDING
const createFakeBackgroundTasks = () => ({});

export default createFakeBackgroundTasks;
