import createProgressReporter from "../../../helpers/createProgressReporter.js";

// A task is a generator that yields its progress, from 0 to 1, and returns its result. The same
// code can therefore run to completion at once, or in slices between which the screen can draw.

const ITEMS_PER_SLICE = 200;

/** The task that calls `visitItem(item, index)` for each of `items`. */
export function* visitItems(items, visitItem) {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_SLICE === 0) yield index / items.length;
    visitItem(items[index], index);
  }
}

export const runTaskSync = (task) => {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
};

/** Reports the task's progress scaled to the range from `startFraction` to `endFraction`. */
export const runTask = async (task, progress, [startFraction, endFraction]) => {
  const reportProgress = createProgressReporter(progress, startFraction, endFraction);
  let step = task.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = task.next();
  }
  return step.value;
};
