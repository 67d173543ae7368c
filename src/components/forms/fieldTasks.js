const tasksByControl = new WeakMap();

/** Runs `task`, which sets a field of the form of `control`. The form's submit waits for it. */
export const runFieldTask = (control, task) => {
  const promise = task().finally(() => tasksByControl.delete(control));
  tasksByControl.set(control, promise);
  return promise;
};

/** Rejects when the pending task does. */
export const waitForFieldTask = async (control) => tasksByControl.get(control);
