import type { CatalogWithoutSingular } from '../types';

export const shell: CatalogWithoutSingular['shell'] = {
  appName: 'Dreamward',
  tabs: {
    home: 'ホーム',
    reports: 'レポート',
    budgets: '予算',
    settings: '設定',
  },
  notFound: {
    title: '見つかりません',
    message: 'このページは存在しないか、削除されました。',
    action: 'ホームへ',
  },
  recovery: {
    crash: {
      title: '問題が発生しました',
      detail: '保存済みのデータはこの端末に残っています。',
    },
    openFailed: {
      title: 'データを開けませんでした',
      detail: 'データは消去されていません。空き容量を確認して、もう一度お試しください。',
    },
    newerData: {
      title: 'Dreamwardをアップデートしてください',
      detail: 'データは新しいバージョンで保存されています。消去はされていません。',
    },
    otherTab: {
      title: 'Dreamwardは別のタブで開いています',
      detail: 'そのタブを閉じると、ここで開きます。',
    },
  },
};
