import type { CatalogWithoutSingular } from '../types';

export const reports: CatalogWithoutSingular['reports'] = {
  period: '期間',
  units: {
    week: '週',
    month: '月',
    year: '年',
  },
  stepper: {
    previous: {
      week: '前の週',
      month: '前の月',
      year: '前の年',
    },
    next: {
      week: '次の週',
      month: '次の月',
      year: '次の年',
    },
    current: {
      week: '今週へ',
      month: '今月へ',
      year: '今年へ',
    },
  },
  empty: 'この期間の記録はありません。',
  totals: {
    income: '収入',
    expense: '支出',
    net: '収支',
  },
  comparison: {
    whole: '{{range}}との比較です。',
    partial: '期間の途中のため、{{range}}とだけ比較しています。',
    unavailable: '比較できる記録がありません（{{range}}）。',
    increase: '{{change}} 増',
    decrease: '{{change}} 減',
    unchanged: '変化なし',
  },
  categories: {
    title: '上位のカテゴリ',
    chart: {
      expense: 'カテゴリ別の支出',
      income: 'カテゴリ別の収入',
    },
    empty: {
      expense: 'この期間の支出はありません。',
      income: 'この期間の収入はありません。',
    },
    remaining_other: 'ほか{{count, number}}件',
  },
  trend: {
    title: '推移',
    cumulative: {
      expense: '支出の日ごとの累計',
      income: '収入の日ごとの累計',
    },
    monthly: {
      expense: '月ごとの支出',
      income: '月ごとの収入',
    },
  },
  axisUnits: {
    small: '{{value}}万',
    medium: '{{value}}億',
    large: '{{value}}兆',
  },
};
