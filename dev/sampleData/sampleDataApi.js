// PENDING
const sampleDataApi = {};

export default sampleDataApi;
