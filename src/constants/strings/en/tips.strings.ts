export const tips = {
  title: 'Tips',
  caption: 'See where you can save',
  refresh: 'Refresh',
  updatedToday: 'Updated today',
  updatedOn: 'Updated {{day}}',
  refreshTomorrow: 'You can refresh again tomorrow.',
  privacy:
    'To write your tips, Dreamward sends totals and the names of your categories, goal and repeating charges. The server keeps none of it.',
  locked: {
    message: 'Tips from your own spending are part of VIP.',
    detail: 'They find rising costs, repeating charges and budgets at risk, and show what each means for your goal.',
  },
  tooLittleData: {
    message: "There isn't enough to go on yet.",
    detail: 'Tips need {{minCount}} expenses from the past month. You have {{expenseCount}} so far.',
  },
  nothingToFlag: {
    message: 'Nothing to flag right now.',
    detail: 'No rising costs, repeating charges or budgets at risk stand out.',
  },
  kinds: {
    risingCategory: 'Spending is rising',
    budgetRunningOut: 'Budget running out',
    budgetExceeded: 'Over budget',
    repeatingCharge: 'Repeating charge',
    smallPurchases: 'Small purchases add up',
    missedDays: 'Missed days',
  },
  targets: {
    history: 'See entries',
    budgets: 'Open Budgets',
    goal: 'Open goal',
  },
};
