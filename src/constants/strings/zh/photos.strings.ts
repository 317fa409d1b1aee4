import type { CatalogWithoutSingular } from '../types';

export const photos: CatalogWithoutSingular['photos'] = {
  label: '照片',
  add: '添加照片',
  view: '查看照片',
  replace: '更换照片',
  remove: '移除照片',
  zoomIn: '放大',
  zoomOut: '缩小',
  sources: {
    camera: '拍照',
    gallery: '从相册选择',
  },
  preparing: '正在处理照片…',
  notSynced: '这张照片还没同步过来，两台设备都同步后就会显示。',
  unreadable: '无法打开这张照片，请换一张试试。',
  permissions: {
    camera: 'Dreamward 需要使用相机才能拍照。请在系统设置中允许，或从相册选择照片。',
    microphone: 'Dreamward 需要使用麦克风才能语音记账。请在系统设置中允许。',
    openSettings: '打开设置',
    browserHint: '在浏览器中，可在地址栏旁的网站设置里更改。',
  },
};
