/** `sections` holds each paragraph by its heading. */
export const LEGAL_DOCUMENTS = {
  privacy: {
    title: "Privacy",
    icon: "shield-checkmark",
    sections: {
      "Nothing is collected":
        "Doneslip has no account, no server, no ads and no analytics. We never receive your records, your photos or your location.",
      "Where your records are":
        "They are stored on this phone. On an iPhone, your own iCloud backup includes them unless you turn Doneslip off in its settings.",
      "What leaves the phone":
        "Only what you send or save: a PDF, a picture, a message, an export or a backup. Backups aren't encrypted, so anyone with the files can read them. With calendar sync on, your calendar gets each job's title, client and address.",
      "Camera and photos":
        "Used for the photos, receipts and logo that you add. Location data is removed from each photo.",
      Location: "Used from when you start a trip until you stop it, to measure its distance.",
      Calendars:
        "Used only if you turn on sync or follow a host's calendar. Guests' names aren't stored.",
      Purchases:
        "The App Store or Google Play takes the payment under its own privacy policy. Doneslip learns only which plan you have.",
      "Deleting your data":
        "Delete all data, under Backup and restore, erases your records from this phone. So does uninstalling. Backups that you saved elsewhere stay until you delete them.",
    },
  },
  terms: {
    title: "Terms of use",
    icon: "document-text",
    sections: {
      "Your records are yours":
        "You can use Doneslip for your business on any phone signed in to your store account. Backups and the tax export are free on every plan.",
      Subscriptions:
        "Pro is charged to your store account at the price shown. A monthly or yearly plan renews unless you cancel at least 24 hours before it ends, in your phone's subscription settings. A free trial becomes a paid plan in the same way. Refunds follow the store's rules.",
      Lifetime: "Lifetime is one payment. Buying it doesn't cancel a subscription.",
      "Keep a backup":
        "We have no copy of your records and can't recover them. Save a backup somewhere other than this phone.",
      "Not tax or legal advice":
        "Totals, mileage values and tax summaries come from what you enter. Check them, and the terms and waivers that you write, before you rely on them.",
      "Your clients":
        "You are responsible for your clients' details, photos and signatures, and for what you send them.",
      "No warranty":
        "Doneslip is provided as it is. As far as the law allows, we aren't liable for lost data or lost income. Your rights under consumer law are unaffected.",
    },
  },
};
