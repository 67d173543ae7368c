import { runWithProgress, showDialog } from "../../../components/index.js";
import { createAbortError } from "../../../helpers/errors.js";
import { isLowSpaceError } from "../../../helpers/requireFreeSpace.js";
import { formatCount } from "../../../helpers/text.js";

/**
 * Runs `task(services, progress)` behind a progress dialog. When the phone lacks the space, it
 * says so, and offers `alternative`, which is `{ label, message, task }`.
 */
export const runLargeTask = async (services, title, task, alternative) => {
  try {
    return await runWithProgress(title, (progress) => task(services, progress));
  } catch (error) {
    if (!isLowSpaceError(error)) throw error;
    const canTryAnyway = services.platform === "ios" && error.code === "LOW_SPACE";
    const choice = await showDialog({
      title: "Not enough space",
      message: [error.userMessage ?? "Your phone ran out of space.", alternative?.message]
        .filter(Boolean)
        .join("\n\n"),
      choices: [
        alternative && { value: "alternative", label: alternative.label },
        canTryAnyway && { value: "retry", label: "Try anyway", variant: "secondary" },
      ].filter(Boolean),
    });
    if (!choice) throw createAbortError();
    if (choice === "alternative") return runLargeTask(services, title, alternative.task);
    return runLargeTask({ ...services, ignoresFreeSpace: true }, title, task, alternative);
  }
};

/** Names the files of a result of describeMissingFiles, if it has any. */
export const showMissingFiles = async ({ missingFileCount, missingFileLabels }, conclusion) => {
  if (!missingFileCount) return;
  const unnamedCount = missingFileCount - missingFileLabels.length;
  const lines = [
    ...missingFileLabels,
    unnamedCount > 0 && `${formatCount(unnamedCount, "other")}`,
  ].filter(Boolean);
  await showDialog({
    title: `${formatCount(missingFileCount, "image is", "images are")} missing or damaged`,
    message: `${lines.map((line) => `• ${line}`).join("\n")}\n\n${conclusion}`,
    cancelLabel: "Continue",
  });
};

/** Shows an expected failure in a dialog: its message holds steps, which a toast hides too soon. */
export const showFailureDialog = (title, error) => {
  if (!error.userMessage || error.code === "DATABASE_CORRUPT") throw error;
  return showDialog({ title, message: error.userMessage, cancelLabel: "OK" });
};
