// PENDING
const createFakeCalendar = () => ({});

export default createFakeCalendar;
