import { getMaxDate, getMinDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { insertTrip, readDistanceUnit } from "../../trips/api/tripRows.js";
import { getTripSchema } from "../../trips/lib/tripSchema.js";
import { readMissingLegs } from "./legQueries.js";

/**
 * Logs each of `confirmedLegs`, `[{ id, date, miles }]`, that is still proposed, so repeating a call
 * adds nothing. `miles` is a number, or typed text in the region's unit. Resolves to the trip count.
 */
const insertLegTrips = async (services, transaction, confirmedLegs) => {
  if (confirmedLegs.length === 0) return 0;
  const dates = confirmedLegs.map(({ date }) => date);
  const milesById = new Map(confirmedLegs.map(({ id, miles }) => [id, miles]));
  const schema = getTripSchema(await readDistanceUnit(transaction));
  const proposedLegs = await readMissingLegs(transaction, [
    getMinDate(...dates),
    getMaxDate(...dates),
  ]);
  const legs = proposedLegs.filter(({ id }) => milesById.has(id));
  const now = services.clock.getNow();
  for (const [index, leg] of legs.entries()) {
    await insertTrip(services, transaction, {
      ...parseInput(schema, { ...leg, miles: milesById.get(leg.id) }),
      source: "manual",
      // A day's trips are ordered by createdAt.
      createdAt: now - legs.length + index,
    });
  }
  return legs.length;
};

export default insertLegTrips;
