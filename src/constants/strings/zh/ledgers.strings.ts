import type { CatalogWithoutSingular } from '../types';

export const ledgers: CatalogWithoutSingular['ledgers'] = {
  title: '账本',
  description: '每个账本都有独立的货币、记录、预算和目标。',
  switcher: {
    label: '账本：{{name}}',
    readOnlyLabel: '账本：{{name}}（只读）',
    title: '切换账本',
    manage: '管理账本',
  },
  default: '默认',
  current: '使用中',
  readOnly: '只读',
  archived: '已归档',
  create: '新建账本',
  newTitle: '新账本',
  namePlaceholder: '旅行、家庭、副业…',
  nameTaken: '已有同名账本。',
  open: '打开',
  rename: '重命名',
  makeDefault: {
    label: '设为默认',
    caption: '默认账本在没有 VIP 时也能编辑。',
  },
  archiveCaption: '不再显示在首页，数据不会删除。',
  limit: {
    free: '免费版可用 1 个账本，VIP 最多 {{limit}} 个。',
    lapsed: '没有 VIP 时只能编辑默认账本，其他账本仍可查看和导出。',
    used: '已使用 {{used}}/{{limit}} 个账本',
    reached: '已达到 {{limit}} 个账本的上限，已归档的也计算在内。',
  },
  export: {
    label: '导出为 CSV',
    caption: '导出此账本，可用表格软件打开',
    empty: '此账本还没有可导出的记录。',
  },
};
