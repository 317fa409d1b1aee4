import type { CatalogWithoutSingular } from '../types';

export const entry: CatalogWithoutSingular['entry'] = {
  add: '添加记录',
  newTitle: '新记录',
  editTitle: '编辑记录',
  notePlaceholder: '写点备注（可选）',
  suggestions: '以前的备注',
  marks: {
    photo: '有照片',
    repeat: '周期记账',
  },
  errors: {
    categoryRequired: '请选择分类。',
    tooFarAhead: '日期和时间最多只能比现在晚 1 天。',
  },
  delete: {
    action: '删除记录',
    title: '删除这条记录？',
    message: '目标、预算和报表将不再计入它。',
    done: '记录已删除。',
  },
};
