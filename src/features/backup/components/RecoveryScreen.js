import { useEffect, useState } from "react";
import {
  confirmAction,
  FullScreenMessage,
  OverlayProvider,
  showActionSheet,
  useAction,
} from "../../../components/index.js";
import { isCorruptionError } from "../../../database/integrityChecks.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useServices } from "../../../services/hooks/useServices.js";
import lockApi from "../../lock/api/lockApi.js";
import recoveryApi from "../api/recoveryApi.js";
import { restoreDailyCopy, restoreFromDirectory, restoreFromFile } from "./restoreFlow.js";

const PROBLEMS = {
  DATABASE_CORRUPT: {
    title: "Your records are damaged",
    message:
      "Part of the file that holds them can't be read. Bring them back from a copy or a backup. Your photos are kept.",
  },
  DATABASE_MISSING: {
    title: "Your records are missing",
    message:
      "The file that holds them is empty. Bring them back from a copy or a backup. Your photos are kept.",
  },
  RESTORE_INCOMPLETE: {
    title: "Some photos weren't restored",
    message:
      "The phone turned off before it had stored them. Restore the same backup again to get them.",
    retryLabel: "Go on without them",
  },
};

const UNKNOWN_PROBLEM_MESSAGE =
  "Nothing was changed or deleted. Check that your phone has free space, then try again. Don't reinstall: that erases your records.";

const defineConfirmedFlow = (dialog, operation) => async (services) => {
  const isConfirmed = await confirmAction({ ...dialog, isDestructive: true });
  if (isConfirmed) await operation(services);
  return isConfirmed;
};

const undoRestore = defineConfirmedFlow(
  {
    title: "Undo the last restore?",
    message:
      "You get back the records that this phone had before it. What you entered since is lost.",
    confirmLabel: "Undo restore",
  },
  recoveryApi.undoRestore,
);

const resetDatabase = defineConfirmedFlow(
  {
    title: "Start over with no records?",
    message:
      "Your clients, jobs and invoices will be gone for good. Your photos are kept, and Today will offer them.",
    confirmLabel: "Start over",
  },
  recoveryApi.resetDatabase,
);

const useRecoveryOptions = () => {
  const services = useServices();
  const [options, setOptions] = useState(null);
  useEffect(() => {
    recoveryApi.getRecoveryOptions(services).then(setOptions, () => setOptions({}));
  }, [services]);
  return options;
};

/**
 * Says why the records are unusable, and offers each way back. The services may lack a database.
 * `onClose` opens the records again. With `onPostpone`, the user can go on with them as they are.
 */
const RecoveryScreen = ({ error, onClose, onPostpone }) => {
  const today = useToday();
  const options = useRecoveryOptions();
  const problem = PROBLEMS[isCorruptionError(error) ? "DATABASE_CORRUPT" : error.code];

  const { run } = useAction(async (services, runFlow) => {
    // Unreadable records cannot tell whether the lock is on, so it is taken to be.
    if (!(await lockApi.authenticateOwner(services, "Recover your records"))) return;
    if (await runFlow(services)) onClose();
  });
  const showOtherOptions = () =>
    showActionSheet({
      title: "Other options",
      actions: [
        {
          label: "Restore from a folder",
          icon: "folder",
          onPress: () => run(restoreFromDirectory),
        },
        options.canUndoRestore && {
          label: "Undo the last restore",
          icon: "arrow-undo",
          onPress: () => run(undoRestore),
        },
        {
          label: "Start over with no records",
          icon: "trash",
          isDestructive: true,
          onPress: () => run(resetDatabase),
        },
      ],
    });

  const exitAction = onPostpone
    ? { label: "Not now", onPress: onPostpone }
    : { label: problem?.retryLabel ?? "Try again", onPress: onClose };
  const recoveryActions = [
    options?.dailyCopyDate && {
      label: `Use the copy from ${formatShortDate(options.dailyCopyDate, today)}`,
      onPress: () => run(restoreDailyCopy),
    },
    { label: "Restore from a backup", onPress: () => run(restoreFromFile) },
    { label: "Other options", onPress: showOtherOptions },
  ];
  const actions = problem ? [...recoveryActions, exitAction] : [exitAction, ...recoveryActions];

  return (
    <OverlayProvider>
      <FullScreenMessage
        icon="server-outline"
        title={problem?.title ?? "Your records didn't open"}
        message={problem?.message ?? error.userMessage ?? UNKNOWN_PROBLEM_MESSAGE}
        actions={options ? actions : []}
      />
    </OverlayProvider>
  );
};

export default RecoveryScreen;
