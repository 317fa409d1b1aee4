import type { CatalogWithoutSingular } from '../types';

export const settings: CatalogWithoutSingular['settings'] = {
  sections: {
    account: '方案与账号',
    ledger: '账本设置',
    preferences: '偏好设置',
    data: '你的数据',
  },
  plan: {
    free: '免费版',
    vip: 'Dreamward VIP',
    upgrade: '了解 VIP 权益',
    activeUntil: '有效期至 {{date}}',
    endedOn: 'VIP 已于 {{date}} 到期',
  },
  categories: {
    label: '分类',
    caption: '添加、重命名或归档',
  },
  goals: {
    label: '目标',
    caption: '进行中、已完成和已归档',
  },
  repeats: {
    label: '周期记账',
    caption: '房租、工资、订阅',
  },
  reminder: {
    label: '每日提醒',
    caption: '只在没有记录的日子提醒',
  },
  themes: {
    label: '主题',
    caption: '浅色、深色与配色',
  },
  language: {
    label: '语言',
    device: '跟随系统',
  },
  backup: {
    label: '备份与恢复',
    caption: '所有账本和照片存为一个文件',
  },
  version: 'Dreamward {{version}}',
};
