const TARGET_STORAGE_KEY = "pendingCaptureTarget";

/**
 * Persists `target`, which says where the picked images go, during `pickAssets()`: Android may
 * destroy the app behind the camera.
 */
export const runWithPendingTarget = async (
  { clock, keyValueStore },
  { target, source },
  pickAssets,
) => {
  const cameraOpenedAt = source === "camera" ? clock.getNow() : null;
  await keyValueStore.setItem(TARGET_STORAGE_KEY, { ...target, cameraOpenedAt });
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
  const storedValue = await keyValueStore.getItem(TARGET_STORAGE_KEY);
  if (!storedValue) return null;
  const { cameraOpenedAt, ...target } = storedValue;
  await keyValueStore.removeItem(TARGET_STORAGE_KEY);
  return { target, assets: await imagePicker.takePendingAssets(cameraOpenedAt) };
};
