// PENDING
const createFakeBilling = () => ({});

export default createFakeBilling;
