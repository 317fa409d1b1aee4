import type { CatalogWithoutSingular } from '../types';

export const currencies: CatalogWithoutSingular['currencies'] = {
  searchPlaceholder: '名称或代码',
  noMatch: '没有匹配的货币，请试试三位字母代码。',
};
