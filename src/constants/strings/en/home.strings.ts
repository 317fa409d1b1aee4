export const home = {
  addEntry: 'Add entry',
  recentEntries: 'Recent entries',
  noEntries: 'No entries yet — log your first one.',
  spentToday: 'Spent today',
  monthIncome: 'Income this month',
};
