import { BackgroundTaskResult } from "expo-background-task";
import nativeModule from "expo-background-task/build/ExpoBackgroundTaskModule";
import { defineTask } from "expo-task-manager";
import backgroundTasks from "./backgroundTasks.js";

jest.mock("expo-background-task/build/ExpoBackgroundTaskModule", () => ({
  // BackgroundTaskStatus.Available
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskDefined: () => true,
  isTaskRegisteredAsync: async () => false,
}));

test("registers the interval in minutes", async () => {
  await backgroundTasks.registerTask("task", 720);
  expect(nativeModule.registerTaskAsync).toHaveBeenCalledWith("task", { minimumInterval: 720 });
});

test("reports the task's success or failure to the system", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  backgroundTasks.defineTask("task", jest.fn().mockRejectedValueOnce(new Error("SQLITE_FULL")));
  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});
