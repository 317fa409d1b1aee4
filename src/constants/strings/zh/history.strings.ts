import type { CatalogWithoutSingular } from '../types';

export const history: CatalogWithoutSingular['history'] = {
  title: '历史记录',
  searchPlaceholder: '备注、分类或金额',
  clearSearch: '清除搜索',
  clearFilters: '显示全部记录',
  empty: '还没有记录，记下第一笔吧。',
  noMatch: '没有匹配的记录。',
  emptyDay: '这一天没有记录。',
  addOnDay: '添加{{day}}的记录',
  filters: {
    dates: '日期',
    allTypes: '支出和收入',
    allCategories: '全部分类',
    allDates: '全部日期',
    week: '本周',
    month: '本月',
    year: '今年',
    from: '开始日期',
    to: '结束日期',
    apply: '查看记录',
    reversedRange: '结束日期不能早于开始日期。',
  },
};
