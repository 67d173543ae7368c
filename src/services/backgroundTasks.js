// PENDING
const backgroundTasks = {};

export default backgroundTasks;
