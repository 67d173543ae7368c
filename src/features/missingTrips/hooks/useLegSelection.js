import { useCallback, useState } from "react";
import { convertMiles } from "../../trips/lib/miles.js";
import { getTripSchema } from "../../trips/lib/tripSchema.js";

/**
 * The user's edits of `proposedLegs`. Each of the returned `legs` also has `distanceText`,
 * `errorMessage` and `isChecked`. A leg is checked once it has a distance, unless it was unchecked.
 */
const useLegSelection = (proposedLegs, unit) => {
  const [editsByRouteKey, setEditsByRouteKey] = useState({});
  const [checksById, setChecksById] = useState({});

  const legs = proposedLegs.map((leg) => {
    const distanceText = leg.miles === null ? "" : String(convertMiles(leg.miles, unit));
    const editedLeg = { ...leg, distanceText, ...editsByRouteKey[leg.routeKey] };
    const isChecked = checksById[leg.id] ?? editedLeg.distanceText !== "";
    const { miles, errorMessage = `Enter the ${unit.pluralName}.` } = editedLeg;
    return { ...editedLeg, isChecked, errorMessage: isChecked && !miles ? errorMessage : null };
  });

  return {
    legs,
    hasTypedDistance: Object.keys(editsByRouteKey).length > 0,
    setIsChecked: useCallback(
      (id, isChecked) => setChecksById((checks) => ({ ...checks, [id]: isChecked })),
      [],
    ),
    /** Fills every leg of that route. */
    setDistanceText: useCallback(
      (routeKey, distanceText) => {
        const { data: miles, error } = getTripSchema(unit).shape.miles.safeParse(distanceText);
        const edit = { distanceText, miles, errorMessage: error?.issues[0].message };
        setEditsByRouteKey((edits) => ({ ...edits, [routeKey]: edit }));
      },
      [unit],
    ),
  };
};

export default useLegSelection;
