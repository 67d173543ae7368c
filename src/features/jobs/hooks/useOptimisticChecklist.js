import { useCallback, useMemo, useState } from "react";
import { showError, showToast } from "../../../components/index.js";
import { useServices } from "../../../services/hooks/useServices.js";
import checklistApi from "../api/checklistApi.js";
import { confirmChecklistChange } from "../components/confirmReopening.js";

/**
 * The job's items with each tap applied at once. Every tap queues its own write: useAction would
 * drop those made while an earlier one is pending.
 */
const useOptimisticChecklist = ({ checklistItems: storedItems, completedAt }) => {
  const services = useServices();
  const [entries, setEntries] = useState([]);
  const [previousItems, setPreviousItems] = useState(storedItems);

  // A commit cancels older fetches, so items that arrive after it include its change.
  if (storedItems !== previousItems) {
    setPreviousItems(storedItems);
    setEntries((all) => all.filter((entry) => !entry.isCommitted));
  }

  const setItemDone = useCallback(
    async ({ id, isRequired }, isDone) => {
      const change = { id, isDone };
      try {
        await confirmChecklistChange({ completedAt }, [{ isRequired, isDone }]);
        setEntries((all) => [...all.filter((entry) => entry.id !== id), change]);
        const { isReopened } = await checklistApi.setItemDone(services, id, isDone);
        setEntries((all) =>
          all.map((entry) => (entry === change ? { ...change, isCommitted: true } : entry)),
        );
        if (isReopened) showToast("Job reopened");
      } catch (error) {
        setEntries((all) => all.filter((entry) => entry !== change));
        showError(error);
      }
    },
    [completedAt, services],
  );

  const items = useMemo(
    () =>
      storedItems.map((item) => {
        const entry = entries.find(({ id }) => id === item.id);
        return entry ? { ...item, isDone: entry.isDone, skipReason: null } : item;
      }),
    [entries, storedItems],
  );

  return { items, setItemDone };
};

export default useOptimisticChecklist;
