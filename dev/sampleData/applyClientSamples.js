import { buildRuleRow } from "../../src/features/retention/api/rebookRows.js";

const RULE_COUNT = 12;
const INTERVALS = [
  { interval: 2, unit: "week" },
  { interval: 3, unit: "month" },
  { interval: 6, unit: "month" },
];

/** Gives the newest clients a rebook rule, so that some are due, and the profile a review link. */
const applyClientSamples = async (services, transaction) => {
  const clients = await transaction.getAll(
    "SELECT id AS clientId FROM clients ORDER BY rowid DESC LIMIT ?",
    [RULE_COUNT],
  );
  await transaction.insertRows(
    "rebookRules",
    clients.map((owner, index) =>
      buildRuleRow(services, owner, INTERVALS[index % INTERVALS.length]),
    ),
  );
  await transaction.run("UPDATE businessProfile SET reviewLink = 'https://example.com/review'");
};

export default applyClientSamples;
