import keyValueStore from "./keyValueStore.js";

test.each([false, 0, "007", { jobId: "a" }])("keeps %j until it is removed", async (value) => {
  await keyValueStore.setItem("key", value);
  expect(await keyValueStore.getItem("key")).toEqual(value);
  await keyValueStore.removeItem("key");
  expect(await keyValueStore.getItem("key")).toBeNull();
});
