export interface PolicyText {
  summary: string;
  sections: readonly { heading: string; body: string }[];
}

export const PRIVACY_TEXT: PolicyText = {
  summary: "Mornleaf collects no data about you.",
  sections: [
    {
      heading: "What you write stays here",
      body: "Your affirmations, journal, vision boards, photos and designs are stored on this phone. There is no account and no Mornleaf server, and there are no ads or analytics.",
    },
    {
      heading: "Purchases",
      body: "The only service Mornleaf talks to is your phone’s app store, to show prices and to buy, confirm or restore Premium. The store handles payment under its own privacy policy. Mornleaf never sees your name or payment details. It keeps your plan, its dates and a transaction number in your phone’s secure storage.",
    },
    {
      heading: "Photos",
      body: "Mornleaf sees only the photos you pick, and keeps its own copy of each on this phone.",
    },
    {
      heading: "Widgets",
      body: "Widgets read a copy of your affirmations that is kept on this phone. Anyone who can see your screen can read what they show.",
    },
    {
      heading: "Backups and sharing",
      body: "Your writing is left out of your phone’s cloud backup. It leaves the phone only when you export a backup or share an image, and goes only where you send it. A backup file isn’t encrypted, so keep it somewhere private.",
    },
    {
      heading: "Deleting your data",
      body: "Deleting the app deletes everything you made in it. Without a backup file, nobody can bring it back.",
    },
  ],
};

export const TERMS_TEXT: PolicyText = {
  summary: "Mornleaf is free to use. Premium is optional.",
  sections: [
    {
      heading: "Premium plans",
      body: "Premium unlocks the widget builder and the guided programs. It is sold as a monthly subscription, a yearly subscription or a single lifetime purchase. Your store account is charged the price shown when you confirm.",
    },
    {
      heading: "Renewal and cancelling",
      body: "A subscription renews automatically at the end of each month or year, unless you cancel at least 24 hours before. Cancel in your store account’s subscription settings, and keep Premium until the period you paid for ends. Deleting the app or buying Lifetime doesn’t cancel a subscription.",
    },
    {
      heading: "Changing plans",
      body: "A change from monthly to yearly starts right away, and the store credits your unused time. A change from yearly to monthly starts when your year ends.",
    },
    {
      heading: "Restoring and refunds",
      body: "Restore purchases brings Premium back on any phone that uses the same store account. A purchase doesn’t carry over between the App Store and Google Play. The store handles refunds, and a refund ends Premium.",
    },
    {
      heading: "If Premium ends",
      body: "Widgets return to the free look and programs lock. Your designs and progress are kept for when you come back, and your journal stays open to you.",
    },
    {
      heading: "Your writing",
      body: "Everything you make in Mornleaf is yours. It is stored only on your phone, so export a backup from time to time.",
    },
    {
      heading: "Not medical advice",
      body: "Mornleaf is for personal reflection. It doesn’t replace care from a health professional.",
    },
    {
      heading: "Store terms",
      body: "Your license to use Mornleaf is the standard one of the store you got it from. Nothing here limits your rights under consumer law.",
    },
  ],
};
