import Button from "../primitives/Button.js";
import Dialog from "./Dialog.js";
import { openOverlay } from "./OverlayProvider.js";

/**
 * `choices` is `[{ value, label, variant? }]`.
 * Resolves to the chosen value, or to null when the dialog is cancelled.
 */
export const showDialog = ({ title, message, choices = [], cancelLabel = "Cancel" }) =>
  openOverlay((close) => (
    <Dialog title={title} message={message} onDismiss={() => close(null)}>
      {choices.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
      ))}
      <Button label={cancelLabel} variant="secondary" onPress={() => close(null)} />
    </Dialog>
  ));

/** Resolves to a boolean. */
export const confirmAction = async ({ confirmLabel, isDestructive, ...dialog }) => {
  const variant = isDestructive ? "danger" : "primary";
  const choices = [{ value: true, label: confirmLabel, variant }];
  return Boolean(await showDialog({ ...dialog, choices }));
};

export const confirmDeletion = (dialog) =>
  confirmAction({ confirmLabel: "Delete", isDestructive: true, ...dialog });

export const confirmDiscard = () =>
  confirmAction({
    title: "Discard changes?",
    message: "What you entered hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });

/** Explains a denied permission and offers the phone's settings. */
export const showPermissionDialog = async ({ linking }, { title, message }) => {
  const dialog = { title, message, confirmLabel: "Open Settings", cancelLabel: "Not now" };
  if (await confirmAction(dialog)) await linking.openSettings();
};
