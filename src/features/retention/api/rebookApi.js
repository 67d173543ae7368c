import { getMaxDate, MS_PER_DAY, toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import contactApi from "../../contact/api/contactApi.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { buildRebookMessage } from "../lib/retentionMessages.js";
import { addInterval, rebookIntervalSchema } from "../lib/rebookIntervals.js";
import {
  readNextJobTimes,
  readRecentJobDates,
  readRule,
  readRules,
  readUsualInterval,
  writeRebookInterval,
} from "./rebookRows.js";

// A lower bound of the due time, so that few rules need computeDueDate.
const CAN_BE_DUE_SQL = `(snoozeDate IS NOT NULL OR coalesce(lastJobAt, updatedAt)
  + (interval * iif(unit = 'week', 7, 28) - 2) * ${MS_PER_DAY} <= ?)`;

const updateRule = ({ database }, id, changes) =>
  database.runTransaction(async (transaction) => {
    requireRecord(await transaction.updateRow("rebookRules", id, changes), "reminder", id);
  });

/** `owner` is as in rebookRows.js, and a rule is as readRules gives it. */
const rebookApi = {
  getRule: (services, owner) => readRule(services, services.database, owner),

  /** `{ nextJobAt, dueDate }` by the id of each of the client's properties. Either can be null. */
  getPropertySchedules: async (services, clientId) => {
    const ownersSql = "SELECT clientId, id AS propertyId FROM properties WHERE clientId = ?";
    const [owners, rules] = await Promise.all([
      readNextJobTimes(services, services.database, ownersSql, [clientId]),
      readRules(services, services.database, "clientId = ? AND propertyId IS NOT NULL", [clientId]),
    ]);
    const getDueDate = (id) => rules.find(({ propertyId }) => propertyId === id)?.dueDate ?? null;
    return Object.fromEntries(
      owners.map(({ propertyId, nextJobAt }) => [
        propertyId,
        { nextJobAt, dueDate: getDueDate(propertyId) },
      ]),
    );
  },

  getUsualInterval: (services, owner) => readUsualInterval(services, services.database, owner),

  /** `input` is `{ interval, unit }`, or null to remove the rule. */
  setInterval: (services, owner, input) =>
    services.database.runTransaction((transaction) =>
      writeRebookInterval(services, transaction, owner, input),
    ),

  /** The rules that are due and have nothing booked, longest overdue first. */
  listDueRules: async (services) => {
    const now = services.clock.getNow();
    const conditionSql = `NOT isArchived AND ${CAN_BE_DUE_SQL} AND nextJobAt IS NULL`;
    const today = toLocalDate(now);
    return (await readRules(services, services.database, conditionSql, [now]))
      .filter(({ dueDate, nextJobAt }) => dueDate <= today && !nextJobAt)
      .sort((left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate));
  },

  /** Makes the rule due again after `delay`, `{ interval, unit }`. */
  snoozeRule: (services, id, delay) => {
    const updatedAt = services.clock.getNow();
    const snoozeDate = addInterval(toLocalDate(updatedAt), parseInput(rebookIntervalSchema, delay));
    return updateRule(services, id, { snoozeDate, updatedAt });
  },

  openMessage: async (services, owner) => {
    const rule = requireRecord(
      await rebookApi.getRule(services, owner),
      "reminder",
      owner.clientId,
    );
    const now = services.clock.getNow();
    const message = buildRebookMessage(
      rule,
      await readProfile(services.database),
      toLocalDate(now),
    );
    await contactApi.openMessage(services, rule, rule.phone ? "phone" : "email", message);
    await updateRule(services, rule.id, { contactedAt: now });
  },

  /** The date one usual interval after `job`, or after a later job of its owner. Null without one. */
  getProposedDate: async (services, job) => {
    const interval = await readUsualInterval(services, services.database, job);
    if (!interval) return null;
    const [lastDate] = await readRecentJobDates(services, services.database, job);
    return addInterval(getMaxDate(toLocalDate(job.startAt), lastDate), interval);
  },
};

export default rebookApi;
