// PENDING
const defineLocationTask = () => {};

export default defineLocationTask;
