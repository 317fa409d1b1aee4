import type { CatalogWithoutSingular } from '../types';

export const repeats: CatalogWithoutSingular['repeats'] = {
  title: '周期记账',
  label: '重复',
  frequencies: {
    never: '不重复',
    weekly: '每周',
    biweekly: '每两周',
    monthly: '每月',
    yearly: '每年',
  },
  new: '新建周期记账',
  editTitle: '编辑周期记账',
  empty: '房租、工资、订阅：设置一次，自动记账。',
  next: '下次：{{day}}',
  suspended: '已暂停，恢复 VIP 后继续',
  nextDay: '下次日期',
  catchUp_other: '还会补记截至今天的 {{count, number}} 条记录。',
  endDay: '结束日期',
  addEndDay: '设置结束日期',
  removeEndDay: '取消结束日期',
  futureOnly: '更改从下次日期起生效，已有记录保持不变。',
  occurrence: {
    message: '这条记录属于周期记账，此处的更改只影响这一条。',
    unconfirmed: '它是自动添加的，确认后才会计入连续记账。',
    confirm: '确认',
    manage: '管理周期记账',
  },
  stop: {
    action: '停止重复',
    title: '停止这项周期记账？',
    message: '之后不再自动添加，已有记录会保留。',
    confirm: '停止',
  },
  errors: {
    endBeforeNext: '请选择{{day}}或之后的日期，否则不会重复。',
    nextNotInFuture: '请选择今天之后的日期。',
  },
};
