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

export const TRIAL_DAYS = 14;

// Display prices. The store's own sheet shows the amount that it charges.
export const PAID_PLANS = {
  yearly: {
    label: "Yearly",
    price: "$79.99",
    period: "year",
    note: "Less than paying monthly",
    trialNote: `${TRIAL_DAYS}-day free trial`,
  },
  monthly: { label: "Monthly", price: "$9.99", period: "month", note: "Cancel any time" },
  lifetime: { label: "Lifetime", price: "$199.99", period: null, note: "Yours for good" },
};

export const PRO_BENEFITS = [
  "Unlimited jobs, photos and PDFs",
  "Modern, Bold and Minimal PDF themes",
  "Your own templates and saved line items",
];
