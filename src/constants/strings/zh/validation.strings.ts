import type { CatalogWithoutSingular } from '../types';

export const validation: CatalogWithoutSingular['validation'] = {
  nameRequired: '请输入名称。',
  tooLong: '最多 {{maxLength}} 个字符。',
  amount: {
    empty: '请输入金额。',
    invalid: '请输入数字，例如 {{example}}。',
    ambiguous: '金额有歧义。请去掉千位分隔符，例如 {{example}}。',
    tooManyDecimals: '最多 {{digits}} 位小数。',
    noDecimals: '{{currency}} 金额不能有小数。',
    tooSmall: '金额不能小于 {{minimum}}。',
    tooLarge: '金额不能大于 {{maximum}}。',
  },
};
