export const onboarding = {
  ledgerName: 'Personal',
  progress: 'Step {{step}} of {{total}}',
  welcome: {
    title: 'A step toward your dream, every day',
    description: 'Tell us what you are saving for, and get a plan you can keep.',
    start: 'Get started',
    log: {
      label: 'Logging takes seconds',
      caption: 'An amount, a category, done.',
    },
    progress: {
      label: 'Watch your goal move',
      caption: 'Budgets and reports keep you on course.',
    },
    offline: {
      label: 'Yours, even offline',
      caption: 'No account needed. Sync only if you want to.',
    },
  },
  currency: {
    title: 'Choose your currency',
    description: 'Your Personal ledger will use it. You can change it in Settings.',
    preview: 'Amounts will look like this',
  },
  goal: {
    title: 'What are you dreaming of?',
    description: 'A trip, a bike, a safety net: give it an amount and a date.',
    plan: {
      label: 'Get a daily plan',
      caption: 'See how much to put aside each day.',
    },
    credit: {
      label: 'Every logged day counts',
      caption: "What's left of a day's income goes to your goal.",
    },
    create: 'Create your first goal',
    skip: 'Skip for now',
  },
};
