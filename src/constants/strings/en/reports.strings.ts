export const reports = {
  period: 'Period',
  units: {
    week: 'Week',
    month: 'Month',
    year: 'Year',
  },
  stepper: {
    previous: {
      week: 'Previous week',
      month: 'Previous month',
      year: 'Previous year',
    },
    next: {
      week: 'Next week',
      month: 'Next month',
      year: 'Next year',
    },
    current: {
      week: 'Go to this week',
      month: 'Go to this month',
      year: 'Go to this year',
    },
  },
  empty: 'Nothing recorded in this period.',
  totals: {
    income: 'Income',
    expense: 'Expense',
    net: 'Net',
  },
  comparison: {
    whole: 'Compared with {{range}}.',
    partial: 'Still in progress, so compared with {{range}}.',
    unavailable: 'No entries from {{range}} to compare with.',
    increase: '{{change}} more',
    decrease: '{{change}} less',
    unchanged: 'No change',
  },
  categories: {
    title: 'Top categories',
    chart: {
      expense: 'Expenses by category',
      income: 'Income by category',
    },
    empty: {
      expense: 'No expenses in this period.',
      income: 'No income in this period.',
    },
    remaining_one: '{{count, number}} other',
    remaining_other: '{{count, number}} others',
  },
  trend: {
    title: 'Trend',
    cumulative: {
      expense: 'Expenses, added up day by day',
      income: 'Income, added up day by day',
    },
    monthly: {
      expense: 'Expenses by month',
      income: 'Income by month',
    },
  },
  axisUnits: {
    small: '{{value}}K',
    medium: '{{value}}M',
    large: '{{value}}B',
  },
};
