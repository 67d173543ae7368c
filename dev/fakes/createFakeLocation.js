// PENDING
const createFakeLocation = () => ({});

export default createFakeLocation;
