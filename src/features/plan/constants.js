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

// Prices and trials come from the store.
export const PAID_PLANS = {
  yearly: { label: "Yearly", period: "year", note: "One payment a year" },
  monthly: { label: "Monthly", period: "month", note: "Cancel any time" },
  lifetime: { label: "Lifetime", period: null, note: "Yours for good" },
};

export const SUBSCRIPTION_SETTINGS_URLS = {
  ios: "https://apps.apple.com/account/subscriptions",
  android: "https://play.google.com/store/account/subscriptions",
};

export const PRO_BENEFITS = [
  "Unlimited jobs, photos and PDFs",
  "Modern, Bold and Minimal PDF themes",
  "Your own templates and saved line items",
];
