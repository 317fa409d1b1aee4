import type { CatalogWithoutSingular } from '../types';

export const reports: CatalogWithoutSingular['reports'] = {
  period: '周期',
  units: {
    week: '周',
    month: '月',
    year: '年',
  },
  stepper: {
    previous: {
      week: '上一周',
      month: '上个月',
      year: '上一年',
    },
    next: {
      week: '下一周',
      month: '下个月',
      year: '下一年',
    },
    current: {
      week: '回到本周',
      month: '回到本月',
      year: '回到今年',
    },
  },
  empty: '这段时间没有记录。',
  totals: {
    income: '收入',
    expense: '支出',
    net: '结余',
  },
  comparison: {
    whole: '与{{range}}相比。',
    partial: '本期尚未结束，仅与{{range}}相比。',
    unavailable: '没有可比较的记录（{{range}}）。',
    increase: '增加 {{change}}',
    decrease: '减少 {{change}}',
    unchanged: '持平',
  },
  categories: {
    title: '主要分类',
    chart: {
      expense: '分类支出',
      income: '分类收入',
    },
    empty: {
      expense: '这段时间没有支出。',
      income: '这段时间没有收入。',
    },
    remaining_other: '其余 {{count, number}} 项',
  },
  trend: {
    title: '趋势',
    cumulative: {
      expense: '每日累计支出',
      income: '每日累计收入',
    },
    monthly: {
      expense: '每月支出',
      income: '每月收入',
    },
  },
  axisUnits: {
    small: '{{value}}万',
    medium: '{{value}}亿',
    large: '{{value}}万亿',
  },
};
