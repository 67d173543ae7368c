import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../../assets/theme/index.js";
import createStore from "../../helpers/createStore.js";
import { useServices } from "../../services/hooks/useServices.js";
import Button from "../primitives/Button.js";
import ProgressBar from "../primitives/ProgressBar.js";
import Dialog from "./Dialog.js";
import { openOverlay } from "./OverlayProvider.js";

const RENDER_INTERVAL_MS = 80;

const ProgressDialog = ({ title, store, onCancel, onFinish }) => {
  const progress = useSyncExternalStore(store.subscribe, store.getState);
  const { colors } = useTheme();
  const { keepAwake } = useServices();
  const handleFinish = useEffectEvent(onFinish);

  // The system suspends the app, and the task with it, once the screen is off.
  useEffect(() => keepAwake.keepScreenOn(), [keepAwake]);
  useEffect(() => {
    if (progress.isFinished) handleFinish();
  }, [progress.isFinished]);

  return (
    <Dialog title={title} message={progress.detail} onDismiss={onCancel}>
      {progress.fraction === undefined ? (
        <ActivityIndicator aria-label={title} color={colors.brand} />
      ) : (
        <ProgressBar label={title} fraction={progress.fraction} />
      )}
      {progress.isCancellable ? (
        <Button
          label="Cancel"
          variant="secondary"
          isPending={progress.isAborted}
          onPress={onCancel}
        />
      ) : null}
    </Dialog>
  );
};

/**
 * Runs `task({ signal, onProgress, disableCancel })` behind a progress dialog with Cancel, and
 * returns its result. The task calls `await onProgress(fraction, detail)`: the await lets the
 * JavaScript thread draw and handle a tap on Cancel. `disableCancel()` precedes a final step.
 */
const runWithProgress = async (title, task) => {
  const controller = new AbortController();
  const store = createStore({ isCancellable: true });
  let renderedAt = 0;

  const abortTask = () => {
    if (!store.getState().isCancellable) return;
    controller.abort();
    store.updateState({ isAborted: true });
  };
  const onProgress = async (fraction, detail) => {
    if (performance.now() - renderedAt < RENDER_INTERVAL_MS) return;
    store.updateState({ fraction, detail });
    await new Promise((resolve) => setTimeout(resolve));
    renderedAt = performance.now();
  };

  openOverlay((close) => (
    <ProgressDialog title={title} store={store} onCancel={abortTask} onFinish={close} />
  ));
  try {
    const disableCancel = () => store.updateState({ isCancellable: false });
    return await task({ signal: controller.signal, onProgress, disableCancel });
  } finally {
    store.updateState({ isFinished: true });
  }
};

export default runWithProgress;
