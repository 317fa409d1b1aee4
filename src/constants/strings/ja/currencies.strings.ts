import type { CatalogWithoutSingular } from '../types';

export const currencies: CatalogWithoutSingular['currencies'] = {
  searchPlaceholder: '通貨名またはコード',
  noMatch: '該当する通貨がありません。3文字のコードでお試しください。',
  noAmounts: 'この帳簿にはまだ金額がないため、通貨を自由に変更できます。',
  notConverted: '通貨を変更しても、変わるのは表示だけです。金額の数字はそのままで、為替換算は行われません。',
  preview: 'プレビュー',
  before: '変更前',
  after: '変更後',
  affected_other: 'この帳簿の{{count, number}}件の金額が、換算されずに{{currency}}で表示されます。',
  blocked: {
    tooManyDecimals_other: '{{example}}など{{count, number}}件の金額に、{{currency}}では表せない端数があります。',
    tooLarge_other: '{{example}}など{{count, number}}件の金額が、{{currency}}の上限を超えています。',
    advice:
      '金額を丸めたり切り捨てたりすることはありません。先に修正するか、{{currency}}用に別の帳簿をお使いください。',
  },
  relabel: '{{currency}}の表示に変更',
  changed: 'この帳簿の通貨を{{currency}}に変更しました。',
};
