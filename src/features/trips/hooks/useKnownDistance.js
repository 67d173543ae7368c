import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { readKnownDistances } from "../api/knownDistances.js";

/**
 * Until a distance is typed, keeps a trip form's `miles` at that of the latest trip between its
 * endpoints.
 */
const useKnownDistance = ({ control, getValues, setValue }, { isEnabled }) => {
  const route = useWatch({ control, name: ["origin", "destination"], disabled: !isEnabled });
  const knownMiles = useDatabaseQuery(
    ["knownDistance", ...route],
    ({ database }) => readKnownDistances(database, [route]),
    { isEnabled, keepsPreviousData: true },
  ).data?.[0].miles;

  useEffect(() => {
    const value = getValues("miles");
    if (!isEnabled || (value !== "" && typeof value !== "number")) return;
    setValue("miles", knownMiles ?? "", { shouldValidate: Boolean(knownMiles) });
  }, [getValues, isEnabled, knownMiles, setValue]);
};

export default useKnownDistance;
