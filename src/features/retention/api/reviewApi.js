import { AppError } from "../../../helpers/errors.js";
import { requireClient } from "../../clients/api/clientRows.js";
import contactApi from "../../contact/api/contactApi.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { buildReviewMessage } from "../lib/retentionMessages.js";

const reviewApi = {
  /** Opens a message with the profile's review link, and records when. */
  requestReview: async (services, clientId, channel) => {
    const { database, clock } = services;
    const profile = await readProfile(database);
    if (!profile.reviewLink) {
      throw new AppError("MISSING_REVIEW_LINK", "profile.reviewLink is null", {
        userMessage: "Add a review link to your business profile first.",
      });
    }
    const client = await requireClient(database, clientId);
    await contactApi.openMessage(services, client, channel, buildReviewMessage(profile));
    await database.runTransaction((transaction) =>
      transaction.updateRow("clients", clientId, { reviewRequestedAt: clock.getNow() }),
    );
  },
};

export default reviewApi;
