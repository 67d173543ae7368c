import { useCallback, useMemo, useState } from "react";
import { isImportable } from "../lib/duplicates.js";

/** Which entries are selected. Choices are kept by row number, so they persist across a column change. */
const useEntrySelection = (entries) => {
  const [choices, setChoices] = useState(() => new Map());

  const getIsSelected = useCallback(
    (entry) => isImportable(entry) && (choices.get(entry.rowNumber) ?? entry.match === null),
    [choices],
  );
  const setIsSelected = useCallback(
    (changedEntries, isSelected) =>
      setChoices((previousChoices) => {
        const nextChoices = new Map(previousChoices);
        changedEntries.forEach(({ rowNumber }) => nextChoices.set(rowNumber, isSelected));
        return nextChoices;
      }),
    [],
  );
  const selectedEntries = useMemo(() => entries.filter(getIsSelected), [entries, getIsSelected]);

  return {
    selectedEntries,
    getIsSelected,
    setIsSelected,
    hasChoices: choices.size > 0,
    clearChoices: () => setChoices(new Map()),
  };
};

export default useEntrySelection;
