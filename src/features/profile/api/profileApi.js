import { readProfile } from "./profileRows.js";

const profileApi = {
  getProfile: ({ database }) => readProfile(database),

  // PENDING: validation and logo
  createProfile: ({ database, clock }, input) =>
    database.runTransaction((transaction) =>
      transaction.insertRow("businessProfile", { id: 1, ...input, createdAt: clock.getNow() }),
    ),
};

export default profileApi;
