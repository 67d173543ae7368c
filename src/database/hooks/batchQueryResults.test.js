import { notifyManager, QueryClient, QueryObserver } from "@tanstack/react-query";
import batchQueryResults, { BATCH_TIMEOUT_MS } from "./batchQueryResults.js";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

/** Refetches queries of `[durationMs, nextData]`, and resolves to the times of their renders. */
const listRenderTimes = async (fetches) => {
  const queryClient = new QueryClient();
  const startedAt = Date.now();
  const renderTimes = [];
  batchQueryResults(queryClient);
  for (const [index, [durationMs, nextData]] of fetches.entries()) {
    new QueryObserver(queryClient, {
      queryKey: [index],
      queryFn: () => new Promise((resolve) => setTimeout(resolve, durationMs, nextData)),
      initialData: "old",
      notifyOnChangeProps: ["data"],
    }).subscribe(notifyManager.batchCalls(() => renderTimes.push(Date.now() - startedAt)));
  }
  await jest.advanceTimersByTimeAsync(1_000);
  return renderTimes;
};

test.each([
  ["changes", [30, "new"], [30, 30]],
  ["is unchanged", [30, "old"], [30]],
  ["is slow", [500, "new"], [10 + BATCH_TIMEOUT_MS, 500]],
])("a result is batched with a later one that %s", async (name, laterFetch, expectedTimes) => {
  expect(await listRenderTimes([[10, "new"], laterFetch])).toEqual(expectedTimes);
});
