export const TABS = [
  { routeName: 'index', labelKey: 'shell.tabs.home', icon: 'home' },
  { routeName: 'reports', labelKey: 'shell.tabs.reports', icon: 'pie-chart' },
  { routeName: 'budgets', labelKey: 'shell.tabs.budgets', icon: 'wallet' },
  { routeName: 'settings', labelKey: 'shell.tabs.settings', icon: 'settings' },
] as const;
