const TARGET_STORAGE_KEY = "pendingCaptureTarget";

/**
 * Persists `target`, which says where the picked images go, during `pickAssets()`: Android may
 * destroy the app behind the camera.
 */
export const runWithPendingTarget = async ({ keyValueStore }, target, pickAssets) => {
  await keyValueStore.setItem(TARGET_STORAGE_KEY, target);
  try {
    return await pickAssets();
  } finally {
    await keyValueStore.removeItem(TARGET_STORAGE_KEY);
  }
};

/**
 * Resolves to `{ target, assets }` of a picker whose process was killed, or to null. `assets` is empty
 * when the user cancelled it.
 */
export const takePendingCapture = async ({ keyValueStore, imagePicker }) => {
  const target = await keyValueStore.getItem(TARGET_STORAGE_KEY);
  if (!target) return null;
  await keyValueStore.removeItem(TARGET_STORAGE_KEY);
  return { target, assets: await imagePicker.takePendingAssets() };
};
