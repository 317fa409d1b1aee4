import type { CatalogWithoutSingular } from '../types';

export const photos: CatalogWithoutSingular['photos'] = {
  label: '写真',
  add: '写真を追加',
  view: '写真を表示',
  replace: '写真を変更',
  remove: '写真を削除',
  zoomIn: '拡大',
  zoomOut: '縮小',
  sources: {
    camera: '写真を撮る',
    gallery: 'ライブラリから選ぶ',
  },
  preparing: '写真を準備しています…',
  notSynced: 'この写真はまだ届いていません。両方の端末が同期すると表示されます。',
  unreadable: 'この写真を開けませんでした。別の写真をお試しください。',
  permissions: {
    camera: '撮影にはカメラへのアクセスが必要です。端末の設定で許可するか、ライブラリから写真を選んでください。',
    microphone: '音声入力にはマイクへのアクセスが必要です。端末の設定で許可してください。',
    openSettings: '設定を開く',
    browserHint: 'ブラウザでは、アドレス欄の横のサイト設定から変更できます。',
  },
};
