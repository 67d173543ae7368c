/** `statuses` are those of a job that can get the signature. */
export const SIGN_OFF_STAGES = {
  before: {
    heading: "Signed before work",
    prompt: "Sign before work",
    statuses: ["scheduled", "in_progress"],
  },
  after: { heading: "Client sign-off", prompt: "Get client sign-off", statuses: ["completed"] },
};
