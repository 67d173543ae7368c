export const SIGN_OFF_STAGES = {
  before: { heading: "Signed before work", prompt: "Sign before work" },
  after: { heading: "Client sign-off", prompt: "Get client sign-off" },
};

/** The stage that can be signed, by job status. */
export const SIGNABLE_STAGES = { scheduled: "before", in_progress: "before", completed: "after" };
