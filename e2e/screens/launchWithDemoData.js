import { TEST_DATE } from "../../dev/testing/testData.js";

/** Resolves to the featured record ids. At 11:10, one job is completed and one is in progress. */
const launchWithDemoData = async (app, date = TEST_DATE) => {
  await app.launch({ time: `${date}T11:10` });
  return app.callApi("sampleDataApi.loadSampleData", { size: "demo" });
};

export default launchWithDemoData;
