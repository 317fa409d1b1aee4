import type { CatalogWithoutSingular } from '../types';

export const shell: CatalogWithoutSingular['shell'] = {
  appName: 'Dreamward',
  tabs: {
    home: '首页',
    reports: '报表',
    budgets: '预算',
    settings: '设置',
  },
  notFound: {
    title: '未找到',
    message: '此页面不存在或已被删除。',
    action: '回到首页',
  },
  recovery: {
    crash: {
      title: '出了点问题',
      detail: '已保存的数据仍在此设备上。',
    },
    openFailed: {
      title: '无法打开你的数据',
      detail: '数据没有被清除。请确认设备有可用空间后重试。',
    },
    newerData: {
      title: '请更新 Dreamward 后继续',
      detail: '你的数据由更新的版本保存，没有被清除。',
    },
    otherTab: {
      title: 'Dreamward 已在另一个标签页中打开',
      detail: '关闭那个标签页后即可在此继续。',
    },
  },
};
