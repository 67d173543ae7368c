import { readClientAccount } from "./balanceQueries.js";

/** The cents of credit that a new bill may use. The walk-in client is many people, who share none. */
const readUsableCredit = async (executor, clientId) =>
  (await executor.getValue("SELECT isWalkIn FROM clients WHERE id = ?", [clientId]))
    ? 0
    : (await readClientAccount(executor, clientId)).creditCents;

export default readUsableCredit;
