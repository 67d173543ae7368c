export const FREE_QUOTAS = { jobs: 10, photos: 30, pdfs: 5 };

/** How long a cached subscription stays valid after `expiresAt` while the store is unreachable. */
export const GRACE_PERIOD_DAYS = 14;

export const UPGRADE_REASONS = {
  jobs: `You've used all ${FREE_QUOTAS.jobs} free jobs this month.`,
  photos: `The free plan holds ${FREE_QUOTAS.photos} photos on a job.`,
  pdfs: `You've used all ${FREE_QUOTAS.pdfs} free PDFs this month.`,
  themes: "The Modern, Bold and Minimal themes come with Pro.",
  templates: "Your own checklist templates come with Pro.",
  savedItems: "Saved line items come with Pro.",
};
