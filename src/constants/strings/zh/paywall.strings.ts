import type { CatalogWithoutSingular } from '../types';

export const paywall: CatalogWithoutSingular['paywall'] = {
  title: 'Dreamward VIP',
  hero: {
    general: {
      title: '少打字，多存钱',
      text: '每天几秒记完账，看清哪里能省。',
    },
    ledger: {
      title: '生活的每一面，各有一本账',
      text: '免费版只有一个账本，VIP 可以创建更多。',
    },
    smartEntry: {
      title: '告别手动输入',
      text: '智能记账是 VIP 功能。自动生成草稿，你只需确认。',
    },
    tips: {
      title: '发现哪里还能省',
      text: '基于你的消费给出的建议是 VIP 功能。',
    },
    theme: {
      title: '给梦想配上你的颜色',
      text: '更多主题和目标背景是 VIP 功能。',
    },
    lapsed: {
      title: '从上次停下的地方继续',
      text: '你的数据都还在。开通 VIP 即可重新编辑所有账本。',
    },
    vipTitle: '你已是 VIP',
  },
  benefits: {
    smartEntry: {
      label: '智能记账',
      caption: '扫描、粘贴、导入或直接说',
    },
    tips: {
      label: '个性化建议',
      caption: '基于你的消费习惯',
    },
    ledger: {
      label: '最多 {{limit}} 个账本',
      caption: '家庭、旅行、工作分开记',
    },
    theme: {
      label: '主题与背景',
      caption: '让应用和目标更有你的风格',
    },
  },
  plans: '方案',
  subscribe: '订阅',
  restore: '恢复购买',
  renewal: '{{price}}，取消前自动续订',
  freeForever: '手动记账、目标、预算和报表始终免费。',
  failed: '商店没有响应，你的方案未变更。请重试。',
  restored: '已恢复购买。',
  nothingToRestore: '你的商店账号下没有有效的订阅。',
  unavailable: '此版本的 Dreamward 暂不支持订阅。',
};
