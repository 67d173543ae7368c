// PENDING
const defineRecurrenceTask = () => {};

export default defineRecurrenceTask;
