export const home = {
  recentEntries: 'Recent entries',
  openHistory: 'Open history',
  noEntries: 'No entries yet — log your first one.',
  monthNet: 'Net this month',
  monthIncome: 'Income this month',
};
