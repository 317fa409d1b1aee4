import type { CatalogWithoutSingular } from '../types';

export const currencies: CatalogWithoutSingular['currencies'] = {
  searchPlaceholder: '名称或代码',
  noMatch: '没有匹配的货币，请试试三位字母代码。',
  noAmounts: '此账本还没有金额，可以随意更改货币。',
  notConverted: '更改货币只会改变标示。所有金额的数字不变，不会按汇率换算。',
  preview: '预览',
  before: '更改前',
  after: '更改后',
  affected_other: '此账本中的 {{count, number}} 个金额将以 {{currency}} 显示，不做换算。',
  blocked: {
    tooManyDecimals_other: '有 {{count, number}} 个金额（如 {{example}}）的小数位数超出了 {{currency}} 的范围。',
    tooLarge_other: '有 {{count, number}} 个金额（如 {{example}}）超过了 {{currency}} 的上限。',
    advice: '金额不会被四舍五入或截断。请先修改，或为 {{currency}} 使用单独的账本。',
  },
  relabel: '改标为 {{currency}}',
  changed: '此账本现在使用 {{currency}}。',
};
