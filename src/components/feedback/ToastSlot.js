import { useContext, useDeferredValue, useSyncExternalStore } from "react";
import useIsScreenFocused from "../../services/hooks/useIsScreenFocused.js";
import AboveKeyboard from "../layout/AboveKeyboard.js";
import { IsTopLayerContext } from "../overlays/OverlayProvider.js";
import { toastStore } from "./showToast.js";
import ToastBar from "./ToastBar.js";

const getToast = () => toastStore.getState().toast;

const FrontmostToast = ({ toast, isSticky }) => {
  const isTopLayer = useContext(IsTopLayerContext);
  if (!useIsScreenFocused() || !isTopLayer) return null;
  const bar = <ToastBar toast={toast} />;
  return isSticky ? <AboveKeyboard>{bar}</AboveKeyboard> : bar;
};

/**
 * Every screen and overlay has one, between its content and its footer, and the frontmost shows the
 * toast. The content gives up that height, so a toast covers nothing. `isSticky` keeps it above the
 * keyboard, for a parent that does not move with it.
 */
const ToastSlot = ({ isSticky }) => {
  // Deferred, because the sheet or screen that raises a toast usually closes with it.
  const toast = useDeferredValue(useSyncExternalStore(toastStore.subscribe, getToast));
  return toast && <FrontmostToast toast={toast} isSticky={isSticky} />;
};

export default ToastSlot;
