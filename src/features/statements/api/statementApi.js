import { toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import contactApi from "../../contact/api/contactApi.js";
import { readProfile } from "../../profile/api/profileRows.js";
import buildStatementMessage from "../lib/buildStatementMessage.js";
import readStatement from "./readStatement.js";

/** A request is `{ clientId, period? }`. */
const statementApi = {
  // One transaction, so the balance and the events describe the same moment.
  getStatement: ({ database, clock }, request) =>
    database.runTransaction((transaction) =>
      readStatement(transaction, { ...request, today: toLocalDate(clock.getNow()) }),
    ),

  /** Opens the statement as a short message; see contactApi.openMessage. */
  sendStatement: async (services, request, channel) => {
    const statement = await statementApi.getStatement(services, request);
    const { client } = requireRecord(statement, "client", request.clientId);
    const message = buildStatementMessage(statement, await readProfile(services.database));
    await contactApi.openMessage(services, client, channel, message);
  },
};

export default statementApi;
