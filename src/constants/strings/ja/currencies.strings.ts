import type { CatalogWithoutSingular } from '../types';

export const currencies: CatalogWithoutSingular['currencies'] = {
  searchPlaceholder: '通貨名またはコード',
  noMatch: '該当する通貨がありません。3文字のコードでお試しください。',
};
