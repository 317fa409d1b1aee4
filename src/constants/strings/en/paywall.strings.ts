export const paywall = {
  title: 'Dreamward VIP',
  hero: {
    general: {
      title: 'Less typing, more saving',
      text: 'Log every day in seconds, and see where you can save.',
    },
    ledger: {
      title: 'A ledger for every part of life',
      text: 'The free plan has one ledger. VIP makes room for more.',
    },
    smartEntry: {
      title: 'Skip the typing',
      text: 'Smart entry is part of VIP. It drafts your entries, and you confirm them.',
    },
    tips: {
      title: 'Find where you can save',
      text: 'Tips from your own spending are part of VIP.',
    },
    theme: {
      title: 'Give your dream its colors',
      text: 'More themes and goal backgrounds are part of VIP.',
    },
    lapsed: {
      title: 'Pick up where you left off',
      text: 'All your data is still here. With VIP, you can edit every ledger again.',
    },
    vipTitle: "You're VIP",
  },
  benefits: {
    smartEntry: {
      label: 'Smart entry',
      caption: 'Scan, paste, import or just say it',
    },
    tips: {
      label: 'Personal tips',
      caption: 'Based on your own spending habits',
    },
    ledger: {
      label: 'Up to {{limit}} ledgers',
      caption: 'Keep home, travel and work apart',
    },
    theme: {
      label: 'Themes and backgrounds',
      caption: 'Make the app and your goals your own',
    },
  },
  plans: 'Plans',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  renewal: '{{price}}, renews until you cancel',
  freeForever: 'Logging by hand, goals, budgets and reports stay free.',
  failed: "The store didn't respond. Your plan hasn't changed. Please try again.",
  restored: 'Your purchase was restored.',
  nothingToRestore: 'No active subscription was found for your store account.',
  unavailable: 'Subscriptions are unavailable in this version of Dreamward.',
};
