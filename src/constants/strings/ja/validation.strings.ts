import type { CatalogWithoutSingular } from '../types';

export const validation: CatalogWithoutSingular['validation'] = {
  nameRequired: '名前を入力してください。',
  tooLong: '{{maxLength}}文字以内で入力してください。',
  amount: {
    empty: '金額を入力してください。',
    invalid: '{{example}} のように数字で入力してください。',
    ambiguous: '金額を判別できません。{{example}} のように桁区切りなしで入力してください。',
    tooManyDecimals: '小数点以下は{{digits}}桁までです。',
    noDecimals: '{{currency}}の金額に小数は使えません。',
    tooSmall: '{{minimum}}以上で入力してください。',
    tooLarge: '{{maximum}}以下で入力してください。',
  },
};
