export const settings = {
  sections: {
    account: 'Plan and account',
    ledger: 'Ledger',
    preferences: 'Preferences',
    data: 'Your data',
  },
  plan: {
    free: 'Free plan',
    vip: 'Dreamward VIP',
    upgrade: 'See what VIP adds',
    activeUntil: 'Active until {{date}}',
    endedOn: 'VIP ended on {{date}}',
  },
  categories: {
    label: 'Categories',
    caption: 'Add, rename or archive',
  },
  goals: {
    label: 'Goals',
    caption: 'Active, finished and archived',
  },
  repeats: {
    label: 'Repeats',
    caption: 'Rent, salary, subscriptions',
  },
  reminder: {
    label: 'Daily reminder',
    caption: 'Only on days without an entry',
  },
  themes: {
    label: 'Themes',
    caption: 'Light, dark and colors',
  },
  language: {
    label: 'Language',
    device: 'Same as device',
  },
  backup: {
    label: 'Backup and restore',
    caption: 'All ledgers and photos in one file',
  },
  version: 'Dreamward {{version}}',
};
